import { z } from 'zod';
import { MINUTE, SECOND } from '../../contract/time';

const TIMEOUT = 15 * SECOND;

export interface Call {
  method?: string;
  headers?: Record<string, string>;
  body?: string | URLSearchParams;
}

export interface Reply {
  status: number;
  ok: boolean;
  /** The service's own name for what went wrong. */
  code: string | undefined;
  /** Throws unless the call succeeded with a body of this shape. */
  read<Body>(shape: z.ZodType<Body>): Body;
  error(): Error;
}

/** Quotes nothing but a code, since a service's message may repeat what it was sent. */
export function refusal(service: string, status: number, code = ''): Error {
  return new Error(`${service} answered ${status}${/^\w{1,50}$/.test(code) ? ` ${code}` : ''}`);
}

/** The time limit ends with `take`, so a stream that it hands on can be read at any pace. */
export async function exchange<Result>(
  service: string,
  request: Request,
  take: (response: Response) => Promise<Result>,
): Promise<Result> {
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(), TIMEOUT);
  try {
    // A redirect would carry our keys to another host.
    return await take(await fetch(request, { redirect: 'manual', signal: limit.signal }));
  } catch (error) {
    const { cause } = error as { cause?: NodeJS.ErrnoException };
    const why = limit.signal.aborted ? 'timed out' : (cause?.code ?? 'connection failed');
    throw new Error(`${service} gave no answer: ${why}`);
  } finally {
    clearTimeout(timer);
  }
}

function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** `errorCode` picks the code out of the service's error body. */
export function jsonService(
  service: string,
  errorCode: z.ZodType<string | undefined>,
): (url: string, call: Call) => Promise<Reply> {
  return (url, call) =>
    exchange(service, new Request(url, call), async response => {
      const { status, ok } = response;
      const body = jsonIn(await response.text());
      const code = errorCode.safeParse(body).data;
      const error = (): Error => refusal(service, status, code);
      const read: Reply['read'] = shape => {
        if (!ok) throw error();
        const parsed = shape.safeParse(body);
        if (parsed.success) return parsed.data;
        const fields = parsed.error.issues.map(issue => issue.path.join('.') || 'body');
        throw new Error(`${service} sent an unexpected ${fields.join(', ')}`);
      };
      return { status, ok, code, read, error };
    });
}

const grant = z.object({
  access_token: z.string().regex(/^[!-~]+$/),
  expires_in: z.coerce.number(),
});

/** Keeps an OAuth token until shortly before it expires. If a kept one is refused, gets another. */
export function withBearer(
  signIn: () => Promise<Reply>,
  now: () => Date,
): (send: (authorization: string) => Promise<Reply>) => Promise<Reply> {
  let kept = { authorization: '', until: 0 };
  let renewal: Promise<string> | undefined;

  async function renew(): Promise<string> {
    const { access_token, expires_in } = (await signIn()).read(grant);
    const until = now().getTime() + expires_in * SECOND - MINUTE;
    kept = { authorization: `Bearer ${access_token}`, until };
    return kept.authorization;
  }

  return async send => {
    if (now().getTime() < kept.until) {
      const reply = await send(kept.authorization);
      if (reply.status !== 401) return reply;
    }
    renewal ??= renew().finally(() => (renewal = undefined));
    return send(await renewal);
  };
}
