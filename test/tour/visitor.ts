import { createInstance } from 'i18next';
import en from '../../src/locales/en';
import fr from '../../src/locales/fr';
import { BrowserPhone } from '../support/browserPhone';

const words = createInstance();
await words.init({
  resources: { fr: { translation: fr }, en: { translation: en } },
  interpolation: { escapeValue: false },
});

/** Someone with a phone. A label is a key of the locale files, or a pattern for content. */
export class Visitor {
  requests = new Set();

  static async open(tour) {
    const { browser, server, variant } = tour;
    const phone = await BrowserPhone.open(browser, server, {
      locale: `${variant.language}-BF`,
      ...variant.screen,
    });
    const visitor = Object.assign(new Visitor(), tour, { phone, page: phone.page });
    phone.page.on('request', request => visitor.requests.add(request));
    for (const ending of ['requestfinished', 'requestfailed'])
      phone.page.on(ending, request => visitor.requests.delete(request));
    return visitor;
  }

  say(label, values) {
    if (label instanceof RegExp) return label;
    return words.t(label, { lng: this.variant.language, ...values }).replace(/\s/g, ' ');
  }

  async tap(...labels) {
    for (const label of labels) await this.phone.tap(this.say(label));
  }

  pick(role, label, values) {
    return this.phone.tap(this.say(label, values), role);
  }

  type(label, text) {
    return this.phone.type(this.say(label), text);
  }

  async back(times = 1) {
    await this.tap(...Array(times).fill('common.back'));
  }

  /** Taps, then stops at what opens. */
  async open(label, name) {
    await this.tap(label);
    await this.stop(name);
  }

  async visit(label, name) {
    await this.open(label, name);
    await this.back();
  }

  async peek(label, sheetName) {
    await this.open(label, sheetName);
    await this.tap('common.close');
  }

  /** Waits for the `landmark` text and for all loading to end, then shows the page to the tour. */
  async stop(name, landmark) {
    if (landmark) await this.phone.see(this.say(landmark));
    const busy = this.page.locator('[aria-busy=true]:visible');
    do {
      await busy.first().waitFor({ state: 'detached' });
      await this.page.evaluate(
        'document.fonts.ready.then(() => new Promise(done => requestAnimationFrame(() => requestIdleCallback(done, { timeout: 200 }))))',
      );
    } while (this.requests.size > 0 || (await busy.count()) > 0);
    await this.onStop(name, this.page);
  }
}
