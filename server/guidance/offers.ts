import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { contentId, countryCode, line, optionalText, text } from '../../contract/api/fields';
import { calendarDay } from '../../contract/api/typedValues';
import { Failure } from '../../contract/errors';
import { offerLevels, offerTypes } from '../../contract/guidance';
import { limits } from '../../contract/limits';
import type { Context } from '../context';
import { one } from '../db/rows';
import { sectors } from '../db/schema/guidance';
import { localDay } from '../localDay';
import { saveArticle } from './articles';

const httpsAddress = z.url({
  protocol: /^https$/,
  hostname: z.regexes.domain,
  normalize: true,
  error: 'address_not_https',
});

export const offerFields = {
  type: z.enum(offerTypes),
  title: line(120),
  employer: line(120),
  place: line(120),
  country: countryCode,
  sector: contentId,
  level: z.enum(offerLevels),
  deadline: calendarDay,
  url: optionalText(1000)
    .transform(typed => typed || undefined)
    .pipe(httpsAddress.optional())
    .optional(),
  description: text(limits.messageLength, { tooLong: 'text_too_long' }),
};

export type OfferForm = z.output<z.ZodObject<typeof offerFields>>;

const typeWords = {
  job: 'emploi travail boulot offre job offer',
  internship: 'stage stagiaire offre internship offer',
};

export async function publishOffer(
  ctx: Context,
  id: string,
  { description, ...offer }: OfferForm,
): Promise<void> {
  if (offer.deadline < localDay(ctx, offer.country)) throw new Failure('date_past');
  const sector = await ctx.db.select().from(sectors).where(eq(sectors.id, offer.sector)).then(one);
  await saveArticle(ctx.db, {
    fr: {
      ...offer,
      id,
      sections: [{ heading: 'description', lines: [description.replaceAll('\r\n', '\n')] }],
    },
    keywords: [typeWords[offer.type], sector.name.fr, sector.name.en].join(' '),
  });
}
