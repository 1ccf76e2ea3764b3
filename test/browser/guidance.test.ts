import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { interestItems } from '../../contract/rules/interests';
import { orderedSteps } from '../../contract/rules/path';
import { phonesForFile } from '../support/phonesForFile';
import { serverForFile } from '../support/serverForFile';
import { Staff } from '../support/staff';

const server = serverForFile();
const phones = phonesForFile(server);

const stepsOn = phone => phone.page.getByRole('checkbox').allTextContents();
const storedPath = async pupil => orderedSteps((await pupil.sync()).changes.pathSteps ?? []);

async function answer(phone, likes, from = 0, to = interestItems.length) {
  for (let index = from; index < to; index++) {
    await phone.see(`Question ${index + 1} of 18`);
    await phone.tap(likes.includes(interestItems[index].theme) ? 'A lot' : 'Not really');
  }
}

/** Holds a step by its handle over another, then ends the touch as `ending` says. */
async function drag({ page, devtools }, from, to, ending = 'touchEnd') {
  const handle = place => page.getByTestId('drag-handle').nth(place);
  await handle(from).hover();
  const [start, end] = [await handle(from).boundingBox(), await handle(to).boundingBox()];
  for (let tenth = 0; tenth <= 10; tenth++) {
    await devtools.send('Input.dispatchTouchEvent', {
      type: tenth === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: start.x + 20, y: start.y + 20 + ((end.y - start.y) * tenth) / 10 }],
    });
  }
  await expect.poll(async () => (await handle(to).boundingBox()).y).not.toBe(end.y);
  await devtools.send('Input.dispatchTouchEvent', { type: ending, touchPoints: [] });
}

test('A pupil in 3e goes from the questionnaire to a reordered path and a saved offer', async () => {
  const [agent, offerId] = [await Staff.enrol(server, 'agent'), randomUUID()];
  await agent.submit(`/offers/${offerId}`, {
    type: 'internship',
    title: 'Laboratory helper',
    employer: 'Labo du Centre',
    place: 'Koudougou',
    country: 'BF',
    sector: 'health',
    level: 'BEPC',
    deadline: '2999-01-31',
    url: 'https://labo.example/stage',
    description: 'Label samples.',
  });
  const pupil = await server.signUp();
  const phone = await phones.of(pupil, { hasTouch: true });
  await phone.tab('Guidance');
  await phone.tap('Find my direction');
  await answer(phone, 'I');
  await expect.poll(() => phone.text('Because you like observing').count()).toBe(3);
  expect(await phone.text('First step:').count()).toBe(3);
  await phone.tap('Upper secondary, science stream');
  await phone.tap('Try track');
  await phone.see('0 of 6 steps done');

  const [a, b, c, ...rest] = await stepsOn(phone);
  await drag(phone, 0, 2);
  await expect.poll(() => stepsOn(phone)).toEqual([b, c, a, ...rest]);
  await drag(phone, 2, 0, 'touchCancel');
  await phone.tap('Edit the steps');
  await phone.tap(`Move up “${c}”`);
  await expect.poll(() => stepsOn(phone)).toEqual([c, b, a, ...rest]);
  await expect
    .poll(async () => (await storedPath(pupil)).map(step => step.title))
    .toEqual([c, b, a, ...rest]);

  await phone.tap('Back');
  await phone.see('See my path');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Jobs & internships');
  await phone.choose('Internship');
  await phone.tap('Laboratory helper');
  await phone.tap('Save');
  await expect
    .poll(async () => (await pupil.sync()).changes.savedItems)
    .toMatchObject([{ id: offerId, saved: true }]);
  await phone.page.route('https://labo.example/stage', route =>
    route.fulfill({ contentType: 'text/html', body: 'Apply here' }),
  );
  await phone.tap('See the offer');
  await phone.page.frameLocator('[title="labo.example"]').getByText('Apply here').waitFor();
});

test('Offline and across restarts, the questionnaire leads to a path that can be edited', async () => {
  const pupil = await server.signUp({ grade: 12, targetExam: 'BAC' });
  const phone = await phones.of(pupil);
  const reopen = async screen => {
    await phone.restart();
    await phone.tab('Guidance');
    await phone.tap(screen);
  };
  await phone.tab('Guidance');
  await phone.tap('Track explorer');
  await phone.see('Teacher training');
  await phone.goOffline();
  await phone.tap('Back');
  await phone.tap('Find my direction');
  await answer(phone, 'IS', 0, 5);
  await phone.see('Question 6 of 18');
  await reopen('Find my direction');
  await answer(phone, 'IS', 5);
  await phone.tap('Medicine and pharmacy');
  await phone.tap('Try track');
  await phone.control('Edit the steps').waitFor();

  const [a, b, c, ...rest] = await stepsOn(phone);
  const own = 'Ask <b>Aunt</b> Mariam';
  await phone.tap(a, 'checkbox');
  await phone.tap('Add a step');
  await phone.type('What I will do', 'a'.repeat(201));
  await phone.tap('Confirm');
  await phone.see('A step has 200 characters at most.');
  await phone.type('What I will do', own);
  await phone.tap('Confirm');
  await phone.tap('Edit the steps');
  await phone.tap(`Move down “${a}”`);
  await phone.tap(`Remove “${c}”`);
  await phone.tap('Delete');
  await phone.seeNo('Delete this step?');

  await reopen('My path');
  const expected = [b, a, ...rest, own];
  await expect.poll(() => stepsOn(phone)).toEqual(expected);
  expect(await storedPath(pupil)).toEqual([]);
  await phone.goOnline();
  await expect
    .poll(() => storedPath(pupil))
    .toMatchObject(expected.map(title => ({ title, done: title === a })));
});
