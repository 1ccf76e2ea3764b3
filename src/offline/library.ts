import { createStore } from 'zustand/vanilla';
import type {
  Lesson,
  ListedModule,
  Outline,
  Pack,
  Question,
  Quiz,
} from '../../contract/api/modules';
import { Failure } from '../../contract/errors';
import { sum } from '../../contract/rules/numbers';
import { moduleIdOf, outlineOf } from '../../contract/rules/outline';
import type { Files } from '../device/files';
import { takingTurns } from '../utils/takingTurns';
import { FORMAT, type LocalStore } from './localStore';

/** A module whose text is on the phone. */
export interface Download extends Pick<Pack, 'module' | 'media'>, Outline {
  /** Its questions, for planning revision without reading them. */
  items: Pick<Question, 'id' | 'parentId'>[];
  textBytes: number;
  /** The keys of the media that have arrived. */
  savedMedia: string[];
  /** Who may open it, if it is a paid module. */
  holders: string[];
}

/** What a lesson or a question needs in order to be drawn. */
export type Material = Pick<Pack, 'module' | 'media' | 'maths'>;

export function isComplete({ media, savedMedia }: Download): boolean {
  return media.every(medium => savedMedia.includes(medium.key));
}

export function isOpenTo(download: Download, userId: string): boolean {
  return download.module.creditCost === 0 || download.holders.includes(userId);
}

export function downloadBytes({ sizeBytes, mediaBytes }: ListedModule, textOnly: boolean): number {
  return textOnly ? sizeBytes - mediaBytes : sizeBytes;
}

export function storedBytes({ textBytes, media, savedMedia }: Download): number {
  const saved = media.filter(medium => savedMedia.includes(medium.key));
  return textBytes + sum(saved.map(medium => medium.sizeBytes));
}

export function mediaPath(moduleId: string, key?: string): string {
  return [FORMAT, 'media', moduleId, key].filter(Boolean).join('/');
}

/** The modules on this phone, stored once for everyone who uses it. */
export class Library {
  readonly state = createStore<Record<string, Download>>(() => ({}));
  private readonly inTurn = takingTurns();

  constructor(
    private readonly store: LocalStore,
    private readonly files: Files,
  ) {}

  async load(): Promise<void> {
    const downloads = await this.store.within('index').values<Download>();
    this.state.setState(
      Object.fromEntries(downloads.map(download => [download.module.id, download])),
    );
  }

  /** Older versions stay beside it, for the quizzes that were begun or taken on them. */
  async saveText(pack: Pack, userId: string): Promise<Download> {
    const { module, media, maths } = pack;
    const parts = [...pack.lessons, ...pack.quizzes].map(part => [part.id, part] as const);
    await this.version(module.id, module.version).set({
      ...Object.fromEntries(parts),
      material: { module, media, maths },
    });

    return {
      ...outlineOf(pack),
      module,
      media,
      holders: [userId],
      items: pack.quizzes.flatMap(quiz =>
        quiz.questions.map(({ id, parentId }) => ({ id, parentId })),
      ),
      savedMedia: [],
      textBytes: JSON.stringify(pack).length,
    };
  }

  /** Makes a saved version the one that opens, for its earlier holders too. */
  list(download: Download): Promise<void> {
    return this.inTurn(() => {
      const earlier = this.state.getState()[download.module.id]?.holders ?? [];
      return this.index({ ...download, holders: [...new Set([...earlier, ...download.holders])] });
    });
  }

  private async index(download: Download): Promise<void> {
    await this.store.within('index').set({ [download.module.id]: download });
    this.state.setState({ [download.module.id]: download });
  }

  async read<Part extends Lesson | Quiz>(
    partId: string,
    version: number,
  ): Promise<{ part: Part; material: Material }> {
    const rows = this.version(moduleIdOf(partId), version);
    const [part, material] = await Promise.all([
      rows.get<Part>(partId),
      rows.get<Material>('material'),
    ]);
    if (!part || !material) throw new Failure('not_found');
    return { part, material };
  }

  async remove(moduleId: string): Promise<void> {
    await this.store.within('index').remove([moduleId]);
    this.state.setState(({ [moduleId]: _removed, ...rest }) => rest, true);
    await this.store.within(`packs/${moduleId}`).clear();
    await this.files.remove(mediaPath(moduleId));
  }

  /** Paid modules leave with the last person who holds them; free ones stay. */
  async release(userId: string): Promise<void> {
    for (const download of Object.values(this.state.getState())) {
      const holders = download.holders.filter(holder => holder !== userId);
      if (holders.length === 0 && download.module.creditCost > 0)
        await this.remove(download.module.id);
      else if (holders.length < download.holders.length) await this.index({ ...download, holders });
    }
  }

  private version(moduleId: string, version: number): LocalStore {
    return this.store.within(`packs/${moduleId}/${version}`);
  }
}
