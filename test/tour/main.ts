import { rm } from 'node:fs/promises';
import { loadContent } from '../../server/content/load';
import buildPreview from '../support/buildPreview';
import { launchChromium } from '../support/chromium';
import { TestServer } from '../support/testServer';
import { drawPoster } from './poster';
import { variants } from './variants';
import { takeTour } from '.';

/** Scrolls the sheet, or else the screen, and gives how far it moved. */
function scrollTo(page, top) {
  return page.evaluate(`{
    const scroller = [...(document.querySelector('[role=dialog]') ?? document).querySelectorAll('div')]
      .filter(box => !box.closest('[aria-hidden=true]'))
      .find(box => box.scrollHeight > box.clientHeight && getComputedStyle(box).overflowY === 'auto');
    if (scroller) scroller.scrollTop = ${top};
    scroller?.scrollTop;
  }`);
}

async function capture(browser, variantName) {
  const folder = `dist/screens/${variantName}`;
  const { screen, ...settings } = variants[variantName];
  const variant = { ...settings, screen: { deviceScaleFactor: 1.5, ...screen } };
  const files = {};
  await rm(folder, { recursive: true, force: true });
  const server = await new TestServer().start();
  try {
    await loadContent(server.ctx.db, 'content');
    await takeTour({ browser, server, variant }, async (page, { leg, number, name }) => {
      const stem = `${folder}/${leg}-${String(number).padStart(2, '0')}-${name}`;
      files[name] = `${stem}.png`;
      await scrollTo(page, 0);
      await page.screenshot({ path: files[name], fullPage: leg === 'staff' });
      if ((await scrollTo(page, 1e6)) > 40) await page.screenshot({ path: `${stem}_end.png` });
      await scrollTo(page, 0);
    });
  } finally {
    await server.stop();
  }
  if (variantName === 'fr') await drawPoster(files);
  console.log(`${Object.keys(files).length} screens in ${folder}`);
}

const known = Object.keys(variants);
const asked = process.argv.slice(2);
if (asked.some(name => !known.includes(name))) {
  console.error(`Usage: npm run screens -- [${known.join('] [')}]`);
  process.exit(2);
}

await buildPreview();
const browser = await launchChromium();
try {
  for (const name of asked.length > 0 ? asked : known) await capture(browser, name);
} finally {
  await browser.close();
}
