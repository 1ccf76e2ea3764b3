import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  appendSteps,
  moveStep,
  orderedSteps,
  removeStep,
  tryTrack,
} from '../../contract/rules/path';
import { DAY, MINUTE } from '../../contract/time';
import { editPath } from '../../src/services/guidance';
import { HeadlessPhone } from '../support/headlessPhone';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const tracks = [
  { id: 'lycee', steps: ['Ask', 'Visit', 'Enrol'] },
  { id: 'atelier', steps: ['Watch', 'Sign'] },
];
const pathOf = phone => orderedSteps(phone.records('pathSteps'));

const gestures = {
  try: (path, { from }) => tryTrack(path, tracks[from % 2]),
  add: (path, { turn }) => appendSteps(path, [{ id: `own-${turn}`, trackId: null, title: 'Own' }]),
  move: (path, { from, to }) => moveStep(path, from, to),
  tick: (path, { from }) =>
    path.slice(from, from + 1).map(({ id, done }) => ({ id, fields: { done: !done } })),
  remove: (path, { from }) => path.slice(from, from + 1).flatMap(removeStep),
};

const clockError = fc.integer({ min: -400, max: 400 }).map(days => days * DAY);
const anyScript = fc.array(
  fc.record({
    on: fc.nat(1),
    gesture: fc.constantFrom(...Object.keys(gestures)),
    from: fc.nat(2),
    to: fc.nat(2),
  }),
  { minLength: 12, maxLength: 20 },
);

/** Plays a script on two offline phones. Gives their paths once synced, and the edits in true order. */
async function play(script, errors, firstToSync) {
  const awa = await server.signUp();
  const phones = [await HeadlessPhone.of(server, awa), await HeadlessPhone.of(server, awa)];
  const history = tryTrack([], tracks[0]);
  await editPath(phones[0].account, history);
  for (const [index, phone] of phones.entries()) {
    await phone.sync();
    phone.goOffline();
    phone.clockOffset = errors[index];
  }

  for (const [turn, { on, gesture, ...places }] of script.entries()) {
    server.skip(MINUTE);
    for (const phone of phones) phone.clockOffset += MINUTE;
    const edits = gestures[gesture](pathOf(phones[on]), { ...places, turn });
    await editPath(phones[on].account, edits);
    history.push(...edits);
  }

  for (const phone of [phones[firstToSync], phones[1 - firstToSync]]) {
    await expect(phone.sync()).rejects.toThrow('offline');
    phone.goOnline();
    await phone.sync();
  }
  await phones[firstToSync].sync();
  expect(phones.flatMap(phone => phone.outbox)).toEqual([]);
  return { paths: phones.map(pathOf), history };
}

test(
  'Two phones with wrong clocks reach the same path whichever syncs first, and later edits win',
  { timeout: 180_000 },
  async () => {
    const converges = fc.asyncProperty(
      anyScript,
      fc.tuple(clockError, clockError),
      async (script, errors) => {
        const runs = [await play(script, errors, 0), await play(script, errors, 1)];
        const steps = {};
        for (const { id, fields } of runs[0].history)
          steps[id] = { id, done: false, ...steps[id], ...fields };
        expect(runs.flatMap(run => run.paths)).toEqual(
          Array(4).fill(orderedSteps(Object.values(steps))),
        );
      },
    );
    await fc.assert(converges.afterEach(HeadlessPhone.closeAll), { numRuns: 8 });
  },
);
