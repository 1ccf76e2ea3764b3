import { enrolStaff } from '../../server/console/members';

let membersEnrolled = 0;

/** A member of staff at the console, in English. Paths leave out `/console`. */
export class Staff {
  cookie = '';

  /** Given a server alone, it is a visitor who has not signed in. */
  constructor(server, member = {}) {
    this.server = server;
    Object.assign(this, member);
  }

  /** A new member with that role, signed in. */
  static async enrol(server, role, { name = `Salif ${role}`, email } = {}) {
    email ??= `${role}${++membersEnrolled}@lonsira.example`;
    return new Staff(server, await enrolStaff(server.ctx.db, { email, name, role })).signIn();
  }

  async signIn() {
    const { email } = this;
    await this.submit('/sign-in', { email });
    const { headers } = await this.submit('/verify', { email, code: this.server.lastCode(email) });
    [this.cookie] = headers.get('set-cookie').split(';');
    return this;
  }

  /** Gives `{ status, text, location, headers }`, whatever the status. */
  async request(path, { headers, ...init }) {
    const { url } = this.server;
    const reply = await fetch(`${url}/console${path}`, {
      ...init,
      redirect: 'manual',
      headers: { cookie: this.cookie, origin: url, 'accept-language': 'en', ...headers },
    });
    return {
      status: reply.status,
      text: await reply.text(),
      location: reply.headers.get('location'),
      headers: reply.headers,
    };
  }

  get(path, headers) {
    return this.request(path, { headers });
  }

  /** Sends a form as the console's script does, so a refusal's `text` is its reason alone. */
  post(path, form, headers) {
    return this.request(path, {
      method: 'POST',
      body: new URLSearchParams(form),
      headers: { accept: 'text/plain', ...headers },
    });
  }

  /** Sends a form that must be accepted. */
  async submit(path, form) {
    const reply = await this.post(path, form);
    if (reply.status >= 400) throw new Error(`${path}: ${reply.status} ${reply.text}`);
    return reply;
  }

  /** Like `post`, but first opens the form's page and takes the hidden fields that it has now. */
  async fillIn(page, path, typed) {
    const { text } = await this.get(page);
    const form = text.split(`action="/console${path}"`)[1]?.split('</form>')[0] ?? '';
    const hidden = [...form.matchAll(/type="hidden" name="(\w+)" value="(.*?)"/g)];
    return this.post(path, {
      ...Object.fromEntries(hidden.map(match => match.slice(1))),
      ...typed,
    });
  }

  /** Signs in on a new Chromium page, then opens `path`. The page closes with the browser. */
  async openPage(browser, path = '', options = {}) {
    const page = await browser.newPage({ locale: 'en-GB', ...options });
    page.setDefaultTimeout(15_000);
    await page.goto(`${this.server.url}/console`);
    await page.getByLabel('E-mail').fill(this.email);
    await page.getByRole('button').click();
    await page.getByLabel('Code').waitFor();
    await page.getByLabel('Code').fill(this.server.lastCode(this.email));
    await page.getByRole('button').click();
    await page.getByRole('button', { name: /Sign out|Déconnexion/ }).waitFor();
    await page.goto(`${this.server.url}/console${path}`);
    return page;
  }
}
