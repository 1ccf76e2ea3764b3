import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import type { Input, Reply, RouteName } from '../../contract/api';
import { Failure, hasCode } from '../../contract/errors';
import { limits } from '../../contract/limits';
import type { Files } from '../device/files';
import type { PickedFile } from '../device/pickers';
import type { Session } from './session';
import { bodyOf, exchange, requireOurs, type Answered, type Transport } from './transport';

interface AnyInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

interface Upload {
  file: PickedFile;
  fields: Record<string, string>;
  onProgress(fraction: number): void;
}

/** Calls the server's routes by their declared names, as one user or as nobody. */
export class Api {
  constructor(
    private readonly transport: Transport,
    private readonly files: Files,
    private readonly session?: Session,
  ) {}

  async call<Name extends RouteName>(name: Name, input: Input<Name>): Promise<Reply<Name>> {
    return bodyOf(await this.send(name, input)) as Reply<Name>;
  }

  /** Like `call`, but downloads nothing if `held`, an earlier result, is still current. */
  async revalidate<Name extends RouteName>(
    name: Name,
    input: Input<Name>,
    held?: { etag?: string },
  ): Promise<Reply<Name>> {
    const reply = await this.send(name, input, { headers: { 'if-none-match': held?.etag } });
    return (
      reply.status === 304
        ? held
        : { ...(bodyOf(reply) as object), etag: reply.headers.etag as string }
    ) as Reply<Name>;
  }

  async upload<Name extends RouteName>(
    name: Name,
    input: Input<Name>,
    { file, fields, onProgress }: Upload,
  ): Promise<Reply<Name>> {
    if (file.sizeBytes > limits.uploadBytes)
      throw new Failure('file_too_large', { name: file.name });
    const data = new FormData();
    Object.entries(fields).forEach(([field, value]) => data.append(field, value));
    file.appendTo(data, 'file');
    const reply = await this.send(name, input, {
      data,
      // Android's HTTP client needs the type named, and adds the boundary itself.
      headers: { 'content-type': 'multipart/form-data' },
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    return bodyOf(reply) as Reply<Name>;
  }

  /** A file appears at `path` only once all of it has come from our server. */
  async download(
    address: string,
    path: string,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    const partial = `${path}.part`;
    const url = this.transport.server.url + address;
    try {
      const { status } = await this.authorized(async headers => {
        const reply = await this.files
          .download({ url, headers, onProgress }, partial)
          .catch((error: unknown) => {
            if (hasCode(error, 'offline')) return undefined;
            throw error;
          });
        return requireOurs(this.transport, reply);
      });
      if (status !== 200) throw new Failure(status < 500 ? 'not_found' : 'unexpected');
      await this.files.move(partial, path);
    } finally {
      await this.files.remove(partial);
    }
  }

  send<Name extends RouteName>(
    name: Name,
    input: Input<Name>,
    options: AxiosRequestConfig = {},
  ): Promise<AxiosResponse<unknown>> {
    const { params, query, body } = input as AnyInput;
    const [method, path = ''] = name.split(' ');
    const url = path.replace(/:(\w+)/g, (_, param: string) =>
      encodeURIComponent(params?.[param] ?? ''),
    );
    return this.authorized(headers =>
      exchange(this.transport, {
        method,
        url,
        params: query,
        data: body,
        ...options,
        headers: { ...options.headers, ...headers },
      }),
    );
  }

  private async authorized<R extends Answered>(
    send: (headers: Record<string, string>) => Promise<R>,
  ): Promise<R> {
    const { session } = this;
    if (!session) return send({});
    const sendWith = (token: string): Promise<R> => send({ authorization: `Bearer ${token}` });
    const token = await session.accessToken();
    let reply = await sendWith(token);
    if (reply.status === 401) reply = await sendWith(await session.accessToken(token));
    // What arrives after a sign-out must not be stored.
    if (session.ended) throw new Failure('session_ended');
    return reply;
  }
}
