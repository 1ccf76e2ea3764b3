import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { BrowserPhone } from './browserPhone';
import { launchChromium } from './chromium';

/** Opens phones in Chromium. A test fails if any of its pages logged an error. */
export function phonesForFile(server) {
  const open = [];
  const phones = {
    async fresh(options) {
      const phone = await BrowserPhone.open(phones.browser, server, options);
      open.push(phone);
      return phone;
    },
    async of(client, options) {
      const phone = await phones.fresh(options);
      await client.call('PATCH /me', { language: 'en' });
      await phone.signIn(client.user.phone);
      await phone.control('Me', 'tab').waitFor();
      return phone;
    },
  };
  beforeAll(async () => void (phones.browser = await launchChromium()));
  afterAll(() => phones.browser.close());
  afterEach(async () => {
    const used = open.splice(0);
    await Promise.all(used.map(phone => phone.close()));
    expect(used.flatMap(phone => phone.errors)).toEqual([]);
  });
  return phones;
}
