import { preview } from 'vite';
import { previewConfig } from '../../dev/server/preview';
import { openNetwork } from './network';

// Refusals and cut connections are logged by the browser, and it has no Android back button.
const expectedNoise = /Failed to load resource|WebSocket|BackHandler/;

/** The built preview in a phone-sized window, driven through what a user can see. */
export class BrowserPhone {
  errors = [];

  static async open(browser, server, { textScale = 1, ...options } = {}) {
    const phone = new BrowserPhone();
    phone.server = server;
    phone.network = await openNetwork(server.url);
    phone.site = await preview({ ...previewConfig(phone.network.url), logLevel: 'silent' });
    phone.context = await browser.newContext({
      viewport: { width: 360, height: 740 },
      locale: 'en-GB',
      reducedMotion: 'reduce',
      ...options,
    });
    const page = (phone.page = await phone.context.newPage());
    page.setDefaultTimeout(15_000);
    page.on('pageerror', error => phone.errors.push(error.stack));
    page.on('console', message => {
      if (message.type() === 'error' && !expectedNoise.test(message.text()))
        phone.errors.push(message.text());
    });
    phone.devtools = await phone.context.newCDPSession(page);
    await phone.devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
    await page.goto(phone.site.resolvedUrls.local[0]);
    return phone;
  }

  async close() {
    await this.context.close();
    this.network.close();
    await this.site.close();
  }

  /** The topmost visible control of that name. A string matches the start of the name. */
  control(name, role = 'button') {
    const pattern =
      typeof name === 'string'
        ? new RegExp(`^${name.replace(/[.*+?()[\]]/g, '\\$&')}(?!\\w)`)
        : name;
    return this.page.getByRole(role, { name: pattern }).last();
  }

  tap(name, role) {
    return this.control(name, role).click();
  }

  choose(name) {
    return this.tap(name, 'radio');
  }

  tab(name) {
    return this.tap(name, 'tab');
  }

  type(label, text) {
    return this.control(label, 'textbox').fill(text);
  }

  text(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  see(text) {
    return this.text(text).first().waitFor();
  }

  seeNo(text) {
    return this.text(text).first().waitFor({ state: 'detached' });
  }

  async signIn(number) {
    await this.type(/Phone number|Numéro de téléphone/, number);
    await this.tap(/Send me a code|Recevoir un code/);
    await this.enterCode();
  }

  async enterCode() {
    const [code] = (await this.text('Dev outbox').textContent()).match(/\d{6}/);
    await this.type(/Six-digit code|Code à six chiffres/, code);
  }

  async goOffline() {
    this.network.goDown();
    await this.page.evaluate("dispatchEvent(new Event('offline'))");
  }

  async goOnline() {
    this.network.comeBack();
    await this.page.evaluate("dispatchEvent(new Event('online'))");
  }

  /** Sends the app to the background, and brings it back. */
  leaveAndReturn() {
    return this.page.evaluate(`for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }`);
  }

  /** Kills the app and opens it again. */
  restart() {
    return this.page.reload();
  }
}
