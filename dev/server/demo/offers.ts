import { DAY } from '../../../contract/time';
import { fromNow, type Context } from '../../../server/context';
import { publishOffer } from '../../../server/guidance/offers';

const demoOffers = [
  ['internship', 'Stage en installation solaire', 'energy', 'Bobo-Dioulasso', 'BF', 'BEPC'],
  ['job', 'Aide-comptable', 'finance', 'Ouagadougou', 'BF', 'BAC'],
  ['internship', 'Stage en développement web', 'digital', 'Abidjan', 'CI', 'L'],
  ['job', 'Conseiller agricole', 'agriculture', 'Thiès', 'SN', 'L'],
  ['job', 'Mécanicien moto', 'mechanics', 'Lomé', 'TG', 'none'],
] as const;

export async function seedOffers(ctx: Context): Promise<void> {
  for (const [type, title, sector, place, country, level] of demoOffers) {
    await publishOffer(ctx, crypto.randomUUID(), {
      type,
      title,
      sector,
      place,
      country,
      level,
      employer: 'Entreprise Démo',
      deadline: fromNow(ctx, 90 * DAY)
        .toISOString()
        .slice(0, 10),
      url: 'https://example.com/',
      description: 'Offre de démonstration : cet employeur et ce poste n’existent pas.',
    });
  }
}
