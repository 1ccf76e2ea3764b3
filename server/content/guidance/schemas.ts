import { z } from 'zod';
import { countryCode } from '../../../contract/api/fields';
import { interestThemes, trackKinds } from '../../../contract/guidance';
import { limits } from '../../../contract/limits';
import type { Language } from '../../../contract/schooling';
import { setTypography } from '../typography';

const id = z.string().regex(/^[a-z0-9-]{1,80}$/, 'Use a-z, 0-9 and hyphens');
const flag = z.stringbool();
const themes = z.array(z.enum(interestThemes)).min(1).max(3);

function bilingual(max: number): z.ZodType<Record<Language, string>> {
  const wording = z.string().trim().min(1).max(max).transform(setTypography);
  return z.strictObject({ fr: wording, en: wording });
}

const short = bilingual(limits.stepLength);
const long = bilingual(1000);
const list = z.array(short).min(1);
const headed = { title: short, summary: long, keywords: long };

export const sectorsFile = z.array(z.strictObject({ id, name: short, summary: long })).min(1);

export const trackFile = z.strictObject({
  ...headed,
  after: z.enum(['BEPC', 'BAC']),
  kind: z.enum(trackKinds),
  themes,
  suits: long,
  entry: long,
  length: short,
  subjects: list,
  steps: list,
  ask: long,
});

export const careersFile = z.array(
  z.strictObject({
    id,
    ...headed,
    tasks: list,
    qualities: long,
    start: long,
    selfEmployed: flag,
    tracks: z.array(id).min(1),
  }),
);

export const abroadFile = z.strictObject({
  ...headed,
  country: countryCode,
  steps: z.array(z.strictObject({ title: short, detail: long })),
  documents: list,
  caution: long,
  ask: long,
  url: z.url({ protocol: /^https$/ }).optional(),
});

export const vaeFile = z.strictObject({
  ...headed,
  ask: long,
  items: z.array(z.strictObject({ id, title: short, detail: long, evidence: flag })),
});

type Named<Schema> = z.output<Schema> & { id: string };

export interface GuidanceSource {
  sectors: z.output<typeof sectorsFile>;
  tracks: Named<typeof trackFile>[];
  careers: (z.output<typeof careersFile>[number] & { sector: string })[];
  abroad: Named<typeof abroadFile>[];
  vae: Named<typeof vaeFile>[];
}
