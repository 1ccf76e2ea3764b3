import { desc, ne } from 'drizzle-orm';
import type { Hono } from 'hono';
import { z } from 'zod';
import { limits } from '../../../contract/limits';
import type { ConsoleEnv } from '../../../server/console/desk';
import { createSite } from '../../../server/console/site';
import { Facts, Panel, Table } from '../../../server/console/ui/blocks';
import { Form, Input, Select } from '../../../server/console/ui/forms';
import { show } from '../../../server/console/ui/layout';
import type { Context } from '../../../server/context';
import { users } from '../../../server/db/schema/accounts';
import { parseInput } from '../../../server/http/errors';
import { testLogins } from '../demo/people';
import { grant, grantRequest } from '../grant';
import type { StandIns } from '../standIns';
import { operatorMoods } from '../standIns/operator';
import { storeMoods } from '../standIns/store';
import { schoolActions, SchoolPanel } from './school';

const LATEST = 10;
const moods = z.object({
  operator: z.enum(operatorMoods),
  store: z.enum(storeMoods),
  failing: z.stringbool(),
});

export function createDevPage(ctx: Context, standIns: StandIns): Hono<ConsoleEnv> {
  const { outbox, operator, store, model } = standIns;
  return createSite(ctx)
    .get('/', async visit => {
      const newest = await ctx.db
        .select()
        .from(users)
        .where(ne(users.name, ''))
        .orderBy(desc(users.createdAt))
        .limit(limits.pageSize);
      return show(
        visit,
        'Dev tools',
        <div class="columns">
          <div class="pile">
            <Panel title="Sent codes">
              <Table
                rows={outbox.items.slice(0, LATEST)}
                empty="Nothing has been sent."
                columns={[
                  ['To', item => item.to],
                  ['Text', item => item.text],
                ]}
              />
            </Panel>
            <SchoolPanel visit={visit} />
          </div>
          <div class="pile">
            <Panel title="Test logins">
              <Facts facts={testLogins} />
              <a href="/console">Open the staff console</a>
            </Panel>
            <Panel title="Grant">
              <Form action="/dev/page/grant" submit="Grant">
                <Select
                  label="User"
                  name="userId"
                  options={newest.map(user => [user.id, user.name])}
                />
                <Input label="Credits" name="credits" type="number" value="10" />
                <Input label="Earnings" name="earnings" type="number" value="0" />
              </Form>
            </Panel>
            <Panel title="Play the outside world">
              <Form action="/dev/page/moods" submit="Set">
                <Select
                  label={`MTN (${operator.paid.size} payouts made)`}
                  name="operator"
                  value={operator.mood}
                  options={operatorMoods.map(mood => [mood, mood])}
                />
                <Select
                  label="Store purchases"
                  name="store"
                  value={store.mood}
                  options={storeMoods.map(mood => [mood, mood])}
                />
                <Select
                  label="Model"
                  name="failing"
                  value={String(model.failing)}
                  options={[
                    ['false', 'answers'],
                    ['true', 'fails'],
                  ]}
                />
              </Form>
            </Panel>
          </div>
        </div>,
      );
    })
    .post('/page/grant', async visit => {
      await grant(ctx, parseInput(grantRequest, await visit.req.parseBody()));
      return visit.text('Granted');
    })
    .post('/page/moods', async visit => {
      const chosen = parseInput(moods, await visit.req.parseBody());
      operator.mood = chosen.operator;
      store.mood = chosen.store;
      model.failing = chosen.failing;
      return visit.text('Set');
    })
    .route('/school', schoolActions);
}
