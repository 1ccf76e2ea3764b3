import type english from './en.json';

/** Each code has its wording in `fr.json` and `en.json`, for the phone and the server alike. */
export type ErrorCode = keyof typeof english;

/** Values for the `{{placeholders}}` in a code's wording. */
export type ErrorDetails = Record<string, string | number>;

export interface ErrorReply {
  error: { code: ErrorCode; message: string; details?: ErrorDetails };
}

/** A failure that users are told about. Any other error is a bug, and its text is never shown. */
export class Failure extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details?: ErrorDetails,
  ) {
    super(code);
  }
}

export function hasCode(error: unknown, ...codes: ErrorCode[]): error is Failure {
  return error instanceof Failure && codes.includes(error.code);
}

/** The server gave no verdict, so the request may or may not have been carried out. */
export function isPassing(error: unknown): boolean {
  return hasCode(
    error,
    'offline',
    'unexpected',
    'database_unavailable',
    'too_many_requests',
    'storage_full',
  );
}

/** Marks every reply of ours, which tells it apart from an operator's top-up page. */
export const REQUEST_ID_HEADER = 'lonsira-request-id';
