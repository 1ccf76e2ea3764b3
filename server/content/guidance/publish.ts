import { isNull } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { articles, sectors } from '../../db/schema/guidance';
import { saveArticle } from '../../guidance/articles';
import { articlesOf } from './articles';
import type { GuidanceSource } from './schemas';

/** Makes the guides match `source`. Offers are the staff's, and are left alone. */
export async function publishGuidance(tx: Db, source: GuidanceSource): Promise<void> {
  await tx.delete(sectors);
  await tx.insert(sectors).values(source.sectors);
  await tx.delete(articles).where(isNull(articles.deadline));
  // Lists show the newest first.
  for (const { writeIn, keywords } of articlesOf(source).reverse()) {
    await saveArticle(tx, {
      fr: writeIn('fr'),
      en: writeIn('en'),
      keywords: `${keywords.fr} ${keywords.en}`,
    });
  }
}
