import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Logger } from 'pino';
import type { z } from 'zod';
import { Failure, type ErrorCode, type ErrorReply } from '../../contract/errors';
import en from '../../contract/errors/en.json';
import fr from '../../contract/errors/fr.json';
import type { Language } from '../../contract/schooling';
import { underlyingError } from '../log';

const statusesByCode: [RegExp, ContentfulStatusCode][] = [
  [/^unauthorized$|^session_ended$/, 401],
  [/^insufficient_/, 402],
  [/^forbidden$|^account_|_locked$|_only$/, 403],
  [/not_found$/, 404],
  [/_changed$|_taken$|^already_|_open$/, 409],
  [/_too_large$/, 413],
  [/^too_many_|_spent$/, 429],
  [/^unexpected$/, 500],
  [/_unavailable$|_busy$/, 503],
];

/** A code's name gives its status. */
export function statusOf({ code }: Failure): ContentfulStatusCode {
  return statusesByCode.find(([pattern]) => pattern.test(code))?.[1] ?? 400;
}

// Socket errors, PostgreSQL's classes 08, 53 and 57P, and the driver's own uncoded ones.
const lostDatabase =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EHOST|EAI_|08|53|57P)|Connection terminated|timeout exceeded|not queryable|not currently accepting/;

/** Logs an error that isn't a `Failure`, and gives one that can safely be shown. */
export function asFailure(error: unknown, log: Logger): Failure {
  if (error instanceof Failure) return error;
  log.error({ err: error }, 'Unexpected failure');
  const { code = '', message } = underlyingError(error as Error);
  return new Failure(
    lostDatabase.test(`${code} ${message}`) ? 'database_unavailable' : 'unexpected',
  );
}

export function wordingOf({ code, details }: Failure, language: Language): string {
  return { fr, en }[language][code].replace(/{{(\w+)}}/g, (_, name: string) =>
    String(details?.[name]),
  );
}

export function errorReply(failure: Failure): ErrorReply {
  return {
    error: { code: failure.code, message: wordingOf(failure, 'en'), details: failure.details },
  };
}

export function firstProblem({ issues: [issue] }: z.ZodError): string {
  return `${issue?.path.join('.') || 'body'}: ${en[issue?.message as ErrorCode] ?? issue?.message}`;
}

/** Validates input, failing with the schema's own error code or else naming the field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const message = result.error.issues[0]?.message ?? '';
  if (Object.hasOwn(en, message)) throw new Failure(message as ErrorCode);
  throw new Failure('invalid_request', { reason: firstProblem(result.error) });
}
