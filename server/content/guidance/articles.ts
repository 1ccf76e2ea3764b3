import type { GuideSection } from '../../../contract/api/guidance';
import type { Language } from '../../../contract/schooling';
import type { Article } from '../../db/schema/guidance';
import type { GuidanceSource } from './schemas';

type Bilingual = Record<Language, string>;

/** An article in any language, with the words by which it is found. */
interface Writable {
  keywords: Bilingual;
  writeIn(language: Language): Article;
}

function sections(
  language: Language,
  parts: Partial<Record<GuideSection['heading'], Bilingual | Bilingual[]>>,
): GuideSection[] {
  return Object.entries(parts).map(([heading, part]) => ({
    heading: heading as GuideSection['heading'],
    lines: [part].flat().map(line => line[language]),
  }));
}

function referenceTo(
  { id, title }: { id: string; title: Bilingual },
  language: Language,
): { id: string; title: string } {
  return { id, title: title[language] };
}

export function articlesOf({ tracks, careers, abroad, vae }: GuidanceSource): Writable[] {
  function each<
    Source extends { id: string; title: Bilingual; summary: Bilingual; keywords: Bilingual },
  >(
    sources: Source[],
    write: (
      head: { id: string; title: string; summary: string },
      source: Source,
      language: Language,
    ) => Article,
  ): Writable[] {
    return sources.map(source => ({
      keywords: source.keywords,
      writeIn: language =>
        write(
          { ...referenceTo(source, language), summary: source.summary[language] },
          source,
          language,
        ),
    }));
  }

  return [
    ...each(
      tracks,
      (head, { after, kind, themes, length, steps, suits, entry, subjects, ask }, language) => ({
        ...head,
        type: 'track',
        after,
        kind,
        themes,
        length: length[language],
        steps: steps.map(step => step[language]),
        sections: sections(language, { suits, entry, subjects, ask }),
        careers: careers
          .filter(career => career.tracks.includes(head.id))
          .map(career => referenceTo(career, language)),
      }),
    ),
    ...each(
      careers,
      (head, { sector, selfEmployed, tasks, qualities, start, tracks: trackIds }, language) => ({
        ...head,
        type: 'career',
        sector,
        selfEmployed,
        sections: sections(language, { tasks, qualities, start }),
        tracks: tracks
          .filter(({ id }) => trackIds.includes(id))
          .map(track => referenceTo(track, language)),
      }),
    ),
    ...each(abroad, (head, { country, url, steps, documents, caution, ask }, language) => ({
      ...head,
      type: 'abroad',
      country,
      url,
      sections: [
        {
          heading: 'steps',
          lines: steps.map(step => `${step.title[language]}. ${step.detail[language]}`),
        },
        ...sections(language, { documents, caution, ask }),
      ],
    })),
    ...each(vae, (head, { items, ask }, language) => ({
      ...head,
      type: 'vae',
      sections: sections(language, { ask }),
      checklist: items.map(item => ({
        ...referenceTo(item, language),
        detail: item.detail[language],
        evidence: item.evidence,
      })),
    })),
  ];
}
