import { randomUUID } from 'node:crypto';

/** Calls the API over HTTP, as one caller. */
export class Client {
  constructor(url, signedIn = {}) {
    this.url = url;
    Object.assign(this, signedIn);
  }

  get id() {
    return this.user.id;
  }

  /** Gives `{ status, body, code, headers }`, whatever the status. */
  async try(route, body, headers = {}) {
    const [method, path] = route.split(/ (.*)/);
    const form = body instanceof FormData;
    const reply = await fetch(this.url + path, {
      method,
      body: form || typeof body === 'string' ? body : JSON.stringify(body),
      headers: {
        ...(!form && { 'content-type': 'application/json' }),
        ...(this.accessToken && { authorization: `Bearer ${this.accessToken}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const parsed = reply.headers.get('content-type')?.includes('json') ? JSON.parse(bytes) : bytes;
    return { status: reply.status, body: parsed, code: parsed.error?.code, headers: reply.headers };
  }

  /** Gives the body of a call that must succeed. */
  async call(route, body) {
    const reply = await this.try(route, body);
    if (reply.status !== 200) throw new Error(`${route}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  /** Gives the error code, or nothing if the call succeeded. */
  async refusal(route, body) {
    return (await this.try(route, body)).code;
  }

  sync(...works) {
    return this.call('POST /sync', {
      sentAt: 0,
      items: works.map(work => ({ id: randomUUID(), at: 0, work })),
    });
  }
}
