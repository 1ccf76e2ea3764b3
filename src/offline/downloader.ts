import { createStore } from 'zustand/vanilla';
import { hasCode } from '../../contract/errors';
import type { Files } from '../device/files';
import type { Api } from '../services/api';
import { inBackground } from '../utils/inBackground';
import { isComplete, isOpenTo, mediaPath, type Download, type Library } from './library';

interface Job {
  text: Promise<Download>;
  whole: Promise<void>;
}

/** Fetches modules into the library for one user: the text first, then each medium. */
export class Downloader {
  /** How far along each running download is, from 0 to 1. */
  readonly progress = createStore<Record<string, number | undefined>>(() => ({}));
  private readonly jobs = new Map<string, Job>();

  constructor(
    private readonly parts: {
      userId: string;
      api: Api;
      library: Library;
      files: Files;
      wantsMedia(): boolean;
    },
  ) {}

  find(moduleId: string): Download | undefined {
    const download = this.parts.library.state.getState()[moduleId];
    return download && isOpenTo(download, this.parts.userId) ? download : undefined;
  }

  /** Resolves as soon as the module can be read. Its media follow in the background. */
  async open(moduleId: string): Promise<Download> {
    return this.find(moduleId) ?? this.start(moduleId, false).text;
  }

  /** Fetches whatever the phone lacks of the module. */
  download(moduleId: string): Promise<void> {
    return this.start(moduleId, false).whole;
  }

  update(moduleId: string): Promise<void> {
    return this.start(moduleId, true).whole;
  }

  async resumeAll(): Promise<void> {
    for (const [moduleId, download] of Object.entries(this.parts.library.state.getState())) {
      if (!isComplete(download) && this.find(moduleId) && this.parts.wantsMedia())
        await this.download(moduleId).catch((error: unknown) => {
          if (!hasCode(error, 'not_found')) throw error;
        });
    }
  }

  private start(moduleId: string, anew: boolean): Job {
    const running = this.jobs.get(moduleId);
    if (running) return running;
    this.progress.setState({ [moduleId]: 0 });
    const held = this.find(moduleId);
    // An update replaces the old version only once all of the new one is there.
    const listEarly = !(held && anew);
    const text = held && !anew ? Promise.resolve(held) : this.fetchText(moduleId, listEarly);
    const whole = text
      .then(download => this.fetchMedia(download, listEarly))
      .finally(() => {
        this.jobs.delete(moduleId);
        this.progress.setState({ [moduleId]: undefined });
      });
    inBackground(whole);
    this.jobs.set(moduleId, { text, whole });
    return { text, whole };
  }

  private async fetchText(id: string, listEarly: boolean): Promise<Download> {
    const { api, library, userId } = this.parts;
    const pack = await api.call('GET /modules/:id/pack', { params: { id } });
    const download = await library.saveText(pack, userId);
    if (listEarly) await library.list(download);
    return download;
  }

  private async fetchMedia(download: Download, listEarly: boolean): Promise<void> {
    const { api, library, files } = this.parts;
    const { module, media } = download;
    const savedMedia: string[] = [];
    for (const [index, { key }] of media.entries()) {
      this.progress.setState({ [module.id]: (index + 1) / (media.length + 1) });
      const path = mediaPath(module.id, key);
      const missing = !(await files.exists(path));
      if (missing && !this.parts.wantsMedia()) continue;
      if (missing) await api.download(`/modules/${module.id}/media/${key}`, path);
      savedMedia.push(key);
      if (missing && listEarly) await library.list({ ...download, savedMedia: [...savedMedia] });
    }
    await library.list({ ...download, savedMedia });
  }
}
