import { expect, test } from 'vitest';
import { serverForFile } from '../support/serverForFile';
import { accessTable } from './sweep/accessTable';
import { mountedRoutes, prepare, send, validRequests } from './sweep/requests';
import { MARK, worldForFile } from './sweep/world';

const server = serverForFile();
const world = worldForFile(server);

function signsOfOwnerIn(text, ...more) {
  const { phone, referralCode } = world.callers.owner.user;
  // A profile's own records name its holder.
  const rest = text.replace(/("(holderId|holder_id|opened_by)": ?"|guesses:)[\w-]+/g, '');
  return [MARK, phone.slice(1), referralCode, ...Object.values(world.owned), ...more].filter(sign =>
    rest.includes(sign),
  );
}

/** What happened, written as a cell of the table. */
async function outcomeOf(route, form, caller) {
  const request = validRequests(world, caller, route)[form];
  await prepare(world, request);
  const before = await world.snapshot.rows();
  const { status, text } = await send(world, caller, route, request);
  const after = new Set(await world.snapshot.rows());
  const altered = before.filter(row => !after.has(row)).join();
  // The only photo that is asked for is hers, and her school has records of her alone.
  const read = signsOfOwnerIn(text, 'content-type,image/jpeg');
  const written = signsOfOwnerIn(altered, `"school_id":"${world.callers.school.schoolId}`);
  const isNews = sign => !JSON.stringify([request, caller.linkId]).includes(sign);
  return `${status}${read.some(isNews) ? 'r' : ''}${written.length > 0 ? 'w' : ''}`;
}

test('The table lists every route that the production app mounts, and no other', () => {
  expect(Object.keys(accessTable).sort()).toEqual(mountedRoutes(server).sort());
});

test.each(Object.entries(accessTable))(
  '%s gives each caller only their due',
  async (route, rows) => {
    for (const [form, expected] of rows.entries()) {
      const outcomes = {};
      for (const [name, caller] of Object.entries(world.callers))
        outcomes[name] = await outcomeOf(route, form, caller);
      expect(outcomes).toEqual(expected);
      expect(Object.values(outcomes).join(), 'A refusal shows and alters nothing').not.toMatch(
        /(302|4\d\d)[rw]/,
      );
    }
  },
);
