import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { smtpMail } from '../../server/gateways/mail';
import { listen } from '../support/listen';
import { serverForFile } from '../support/serverForFile';

const PASSWORD = 'p@ss/de:passe';
const server = serverForFile();
const ask = (identifier, language) =>
  server.anyone.refusal('POST /auth/request-code', { identifier, language });

const fromQuotedPrintable = raw =>
  raw
    .replaceAll('=\r\n', '')
    .replace(/(=[0-9A-F]{2})+/g, bytes => Buffer.from(bytes.replaceAll('=', ''), 'hex'));

/** Has the server send its mail to a local SMTP server, and gives that server's inbox. */
async function useSmtp(password = PASSWORD) {
  const inbox = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: (login, _, done) =>
      login.password === PASSWORD ? done(null, { user: 1 }) : done(new Error('Bad login')),
    // Postfix words it so, quoting the address.
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith('inconnue') && new Error(`<${address}>: Recipient address rejected`)),
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      inbox.push({ to, message: fromQuotedPrintable(await text(stream)) });
      done();
    },
  });
  const { port, close } = await listen(smtp.server);
  onTestFinished(close);
  const url = `smtp://lonsira:${encodeURIComponent(password)}@127.0.0.1:${port}`;
  server.ctx.gateways.mail = smtpMail(url, 'aide@lonsira.example');
  return inbox;
}

test.each([
  ['fr', 'Votre code Lonsira', 'Ne le donnez à personne.'],
  ['en', 'Your Lonsira code', "Don't give it to anyone."],
])('A code mailed in %s arrives intact and signs in', async (language, subject, warning) => {
  const inbox = await useSmtp();
  await ask('Awa@Ecole.example', language);
  const [{ to, message }] = inbox;
  expect(to).toEqual(['awa@ecole.example']);
  for (const part of ['From: Lonsira <aide@lonsira.example>', `Subject: ${subject}`, warning])
    expect(message).toContain(part);

  const typed = { identifier: to[0], code: message.match(/^\d{6}/m)[0] };
  expect((await server.anyone.try('POST /auth/verify', typed)).status).toBe(200);
});

test('A refused SMTP login makes mail unavailable, and its password is not logged', async () => {
  await useSmtp('ancien-secret');
  expect(await ask('moussa@ecole.example')).toBe('mail_unavailable');
  expect(server.logs.join()).toContain('EAUTH');
  expect(server.logs.join()).not.toContain('ancien-secret');
});

test('An address that the mail server rejects is not logged', async () => {
  await useSmtp();
  expect(await ask('inconnue@ecole.example')).toBeDefined();
  expect(server.logs.filter(line => line.includes('inconnue@'))).toEqual([]);
});
