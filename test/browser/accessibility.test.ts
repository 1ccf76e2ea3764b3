import AxeBuilder from '@axe-core/playwright';
import { expect, test } from 'vitest';
import { phonesForFile } from '../support/phonesForFile';
import { serverForFile } from '../support/serverForFile';
import { takeTour } from '../tour';
import { variants } from '../tour/variants';

const server = serverForFile();
const phones = phonesForFile(server);

const CONTROLS =
  'a, button, input, select, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

async function graveFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, preload: false, resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function smallTargets(page) {
  return page
    .locator(CONTROLS)
    .evaluateAll(controls =>
      controls
        .filter(
          ({ offsetWidth: width, offsetHeight: height }) => width && Math.min(width, height) < 44,
        )
        .map(control => `smaller than 44 points: ${control.outerHTML}`),
    );
}

test('No screen or console page has a serious axe fault or a target too small for a thumb', async () => {
  const faults = [];
  await takeTour({ browser: phones.browser, server, variant: variants.en }, async (page, stop) => {
    const found = [...(await graveFaults(page)), ...(await smallTargets(page))];
    faults.push(...found.map(fault => `${stop.name}: ${fault}`));
  });
  expect(faults).toEqual([]);
}, 600_000);

test('Large text: at 200% on a screen 320 wide, the cost, the balances and Confirm show whole', async () => {
  const pupil = await server.signUp({ credits: 10 });
  const phone = await phones.of(pupil, variants.large.screen);
  await phone.tap('Mock exams');
  await phone.tap('BEPC blanc 2');
  await phone.tap('Unlock');
  await phone.control('Confirm').click({ trial: true });

  for (const words of ['3 credits, balance 10 → 7', /^Confirm$/]) {
    const { box, fontSize, clipped } = await phone.text(words).evaluate(text => ({
      box: text.getBoundingClientRect().toJSON(),
      fontSize: parseFloat(text.style.fontSize),
      clipped: text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight,
    }));
    expect(fontSize).toBeGreaterThanOrEqual(32);
    expect(clipped).toBe(false);
    expect(Math.min(box.left, box.top, 320 - box.right, 640 - box.bottom)).toBeGreaterThan(0);
  }
  await phone.tap('Confirm');
  await phone.see('Module unlocked. Balance: 7');
});

test('Typed text is dropped only after a question, on a screen and in a sheet', async () => {
  const phone = await phones.of(await server.signUp());
  const tapBackdrop = () =>
    phone.page
      .getByRole('dialog')
      .first()
      .click({ position: { x: 180, y: 40 } });
  for (const [tab, opener, label, exit] of [
    ['Student area', 'Enter school code', 'School code', () => phone.tap('Back')],
    ['Chat', 'Create a group', 'Group name', tapBackdrop],
  ]) {
    const field = phone.control(label, 'textbox');
    await phone.tab(tab);
    await phone.tap(opener);
    await field.fill('WEND');
    await exit();
    await phone.tap('Keep editing');
    expect(await field.inputValue()).toBe('WEND');
    await exit();
    await phone.tap('Leave');
    await field.waitFor({ state: 'detached' });
  }
});
