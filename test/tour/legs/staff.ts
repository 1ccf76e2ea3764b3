import { demoStaff, demoUsers } from '../../../dev/server/demo/people';
import { Staff } from '../../support/staff';

/** The public pages, then each desk of the menu and the first page that it lists. */
export async function staff({ browser, server, variant, onStop }) {
  const context = await browser.newContext({ baseURL: server.url, locale: variant.language });
  const page = await context.newPage();
  async function stop(name, path) {
    if (!(await page.goto(path)).ok()) throw new Error(`${path} did not open`);
    await onStop(name, page);
  }
  const links = selector =>
    page.locator(selector).evaluateAll(found => found.map(link => link.pathname));

  await stop('sign-in', '/console');
  await stop('delete-account', '/delete-account');
  for (const member of [demoStaff.tutor, demoStaff.admin]) {
    const [name, value] = (await new Staff(server, member).signIn()).cookie.split('=');
    await context.addCookies([{ name, value, url: server.url }]);
    await page.goto('/console');
    for (const desk of await links('nav a')) {
      const title = `${member.role}-${desk.split('/').at(-1)}`;
      await stop(
        title,
        desk.endsWith('users') ? `${desk}?q=${encodeURIComponent(demoUsers.pupil.phone)}` : desk,
      );
      const [first] = await links(`main a[href^="${desk}/"]`);
      if (first) await stop(`${title}-one`, first);
    }
  }
  await context.close();
}
