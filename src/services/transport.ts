import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { Failure, REQUEST_ID_HEADER, type ErrorReply } from '../../contract/errors';
import { SECOND } from '../../contract/time';
import type { NetworkStore } from '../store/network';
import type { ServerLink } from './serverLink';

export interface Transport {
  server: ServerLink;
  network: NetworkStore;
}

export interface Answered {
  status: number;
  headers: Record<string, unknown>;
}

// A slow call is fine as long as it moves, so the limit is on silence.
const SILENCE_LIMIT = 30 * SECOND;

/** Records whether a reply really came from our server, and fails with `offline` if not. */
export function requireOurs<Reply extends Answered>(
  { network }: Transport,
  reply: Reply | undefined,
): Reply {
  if (reply?.headers[REQUEST_ID_HEADER]) {
    network.setState({ reach: 'online' });
    return reply;
  }
  const intercepted = reply && (reply.status < 500 || reply.status === 511);
  network.setState({ reach: intercepted ? 'intercepted' : 'offline' });
  throw new Failure('offline');
}

export async function exchange(
  transport: Transport,
  request: AxiosRequestConfig,
): Promise<AxiosResponse<unknown>> {
  const silence = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const moved = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => silence.abort(), SILENCE_LIMIT);
  };
  moved();
  const reply = await transport.server.http
    .request<unknown>({
      ...request,
      signal: silence.signal,
      validateStatus: null,
      onDownloadProgress(progress) {
        moved();
        request.onDownloadProgress?.(progress);
      },
      onUploadProgress(progress) {
        moved();
        request.onUploadProgress?.(progress);
      },
    })
    .catch(() => undefined);
  clearTimeout(timer);
  return requireOurs(transport, reply);
}

export function failureIn({ error }: ErrorReply): Failure {
  return new Failure(error.code, error.details);
}

export function bodyOf({ status, data }: AxiosResponse<unknown>): unknown {
  if (status < 400) return data;
  throw failureIn((typeof data === 'string' ? JSON.parse(data) : data) as ErrorReply);
}
