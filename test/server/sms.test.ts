import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { languages } from '../../contract/schooling';
import { codeMessage } from '../../server/accounts/codeDelivery';
import { kannelSms } from '../../server/gateways/sms';
import { listen } from '../support/listen';
import { serverForFile } from '../support/serverForFile';
import { newNumber } from '../support/testServer';

// The basic table of GSM 03.38.
const oneGsm7Message =
  /^[A-Za-z0-9 \n\r@£$¥èéùìòÇØøÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ!"#¤%&'()*+,\-./:;<=>?¡ÄÖÑÜ§¿äöñüà]{1,160}$/;

const server = serverForFile();
const ask = identifier => server.anyone.refusal('POST /auth/request-code', { identifier });

/** Has the server text through a local `sendsms` that answers so, or hangs up. Gives its calls. */
async function useKannel(status, answer) {
  const calls = [];
  const { url, close } = await listen(
    createServer((request, response) => {
      const { pathname, searchParams } = new URL(request.url, url);
      calls.push({ route: `${request.method} ${pathname}`, ...Object.fromEntries(searchParams) });
      if (status) response.writeHead(status).end(answer);
      else response.destroy();
    }),
  );
  onTestFinished(close);
  server.ctx.gateways.sms = kannelSms(
    `${url}/cgi-bin/sendsms?username=lonsira&password=tres%26secret&from=Lonsira`,
  );
  return calls;
}

test.each(languages)('The code message in %s is one GSM-7 SMS', language => {
  expect(codeMessage('012345', language).text).toMatch(oneGsm7Message);
});

test.each(['0: Accepted for delivery', '3: Queued for later delivery'])(
  'Kannel gets the account, the number with its plus and the text, and %j is a success',
  async answer => {
    const calls = await useKannel(202, answer);
    const to = newNumber();
    expect(await ask(to)).toBeUndefined();
    expect(calls).toEqual([
      {
        route: 'GET /cgi-bin/sendsms',
        username: 'lonsira',
        password: 'tres&secret',
        from: 'Lonsira',
        to,
        text: expect.stringMatching(/^\d{6} est votre code .* à personne\.$/),
        charset: 'UTF-8',
        validity: '10',
      },
    ]);
  },
);

test.each([
  [400, 'Sender missing and no global set, rejected'],
  [403, 'Authorization failed for sendsms'],
  [503, 'Sorry, too busy'],
  [200, 'Some other web server'],
  [undefined, 'a cut connection'],
])('Status %s (%s) makes SMS unavailable, and logs nothing secret', async (status, answer) => {
  await useKannel(status, answer);
  const number = newNumber();
  expect(await ask(number)).toBe('sms_unavailable');
  expect(server.logs.join()).not.toMatch(new RegExp(`tres.{1,3}secret|${number.slice(1)}|votre`));
});
