import { and, eq, isNotNull } from 'drizzle-orm';
import { Hono } from 'hono';
import { numberedPages, searchText, uuid } from '../../../contract/api/fields';
import type { OpportunityDetail } from '../../../contract/api/guidance';
import { one } from '../../db/rows';
import { articles, sectors } from '../../db/schema/guidance';
import { articleIn, matchesSearch } from '../../guidance/articles';
import { offerFields, publishOffer } from '../../guidance/offers';
import { parseInput } from '../../http/errors';
import { newestFirst } from '../../http/paging';
import { action, idIn, type ConsoleEnv, type Desk } from '../desk';
import { Badge, OlderLink, Panel, Table } from '../ui/blocks';
import { countryOptions, Form, Input, Select, TextArea } from '../ui/forms';
import { show } from '../ui/layout';

const isOffer = isNotNull(articles.deadline);
const offerRow = {
  number: articles.number,
  withdrawn: articles.withdrawn,
  offer: articleIn<OpportunityDetail>('fr'),
};

const pages = new Hono<ConsoleEnv>()
  .get('/', async visit => {
    const { ctx, say } = visit.var;
    const { q, cursor } = parseInput(
      numberedPages.extend({ q: searchText.optional() }),
      visit.req.query(),
    );
    const { items, nextCursor } = await newestFirst(
      ctx.db.select(offerRow).from(articles).$dynamic(),
      {
        where: and(isOffer, matchesSearch(q)),
        by: articles.number,
        numberOf: row => row.number,
        cursor,
      },
    );
    return show(
      visit,
      say('Emplois et stages', 'Jobs and internships'),
      <Panel>
        <Form
          action={`/console/offers/${crypto.randomUUID()}`}
          method="get"
          submit={say('Nouvelle offre', 'New offer')}
        />
        <Form action="/console/offers" method="get" submit={say('Chercher', 'Search')} look="quiet">
          <Input
            label={say('Titre, employeur ou ville', 'Title, employer or town')}
            name="q"
            value={q}
            required={false}
          />
        </Form>
        <Table
          rows={items}
          empty={say('Aucune offre.', 'No offers.')}
          columns={[
            [
              say('Offre', 'Offer'),
              ({ offer }) => (
                <>
                  <a href={`/console/offers/${offer.id}`}>{offer.title}</a>
                  <small>
                    {offer.employer} · {offer.place}
                  </small>
                </>
              ),
            ],
            [say('Date limite', 'Deadline'), ({ offer }) => offer.deadline],
            [
              'Action',
              ({ offer, withdrawn }) =>
                withdrawn ? (
                  <Badge>{say('Retirée', 'Withdrawn')}</Badge>
                ) : (
                  <Form
                    action={`/console/offers/${offer.id}/withdraw`}
                    submit={say('Retirer', 'Withdraw')}
                    look="danger"
                  />
                ),
            ],
          ]}
        />
        <OlderLink
          cursor={nextCursor && `${nextCursor}&q=${encodeURIComponent(q ?? '')}`}
          say={say}
        />
      </Panel>,
    );
  })
  .get('/:id', async visit => {
    const { ctx, say, language } = visit.var;
    const id = idIn(visit);
    const [row] = await ctx.db.select(offerRow).from(articles).where(eq(articles.id, id));
    const offer: Partial<OpportunityDetail> = row?.offer ?? {};
    const allSectors = await ctx.db.select().from(sectors).orderBy(sectors.number);
    return show(
      visit,
      offer.title ?? say('Nouvelle offre', 'New offer'),
      <Panel>
        <Form action={`/console/offers/${id}`} submit={say('Publier', 'Publish')}>
          <Select
            label="Type"
            name="type"
            value={offer.type}
            options={[
              ['job', say('Emploi', 'Job')],
              ['internship', say('Stage', 'Internship')],
            ]}
          />
          <Input label={say('Titre', 'Title')} name="title" value={offer.title} />
          <Input label={say('Employeur', 'Employer')} name="employer" value={offer.employer} />
          <Input label={say('Ville', 'Town')} name="place" value={offer.place} />
          <Select
            label={say('Pays', 'Country')}
            name="country"
            value={offer.country}
            options={countryOptions(language)}
          />
          <Select
            label={say('Secteur', 'Sector')}
            name="sector"
            value={offer.sector}
            options={allSectors.map(sector => [sector.id, sector.name[language]])}
          />
          <Select
            label={say('Niveau', 'Level')}
            name="level"
            value={offer.level}
            options={[
              ['none', say('Sans diplôme', 'No diploma')],
              ['BEPC', 'BEPC'],
              ['BAC', 'Bac'],
              ['L', 'Licence'],
              ['M', 'Master'],
            ]}
          />
          <Input
            label={say('Date limite', 'Deadline')}
            name="deadline"
            type="date"
            value={offer.deadline}
          />
          <Input
            label={say('Adresse HTTPS (facultative)', 'HTTPS address (optional)')}
            name="url"
            value={offer.url}
            required={false}
          />
          <TextArea label="Description" name="description" value={offer.sections?.[0]?.lines[0]} />
        </Form>
      </Panel>,
    );
  })
  .post(
    '/:id',
    action('offer.publish', { id: uuid, ...offerFields }, async (tx, { id, ...offer }) => {
      await publishOffer(tx, id, offer);
      return { detail: offer.title, next: '/console/offers' };
    }),
  )
  .post(
    '/:id/withdraw',
    action('offer.withdraw', { id: uuid }, async (tx, { id }) => {
      const { fr } = await tx.db
        .update(articles)
        .set({ withdrawn: true })
        .where(eq(articles.id, id))
        .returning()
        .then(one);
      return { detail: fr.title };
    }),
  );

export const offerDesk: Desk = {
  path: '/offers',
  title: ['Offres', 'Offers'],
  roles: ['admin', 'agent'],
  pages,
};
