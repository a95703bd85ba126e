import type { ErrorCode } from '@portal/contract';

/** A refusal of a request. Its message is fit to show, and it rolls back the transaction it is thrown in. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export function fieldError(field: string, message: string, code: ErrorCode = 'invalid_input'): ApiError {
  return new ApiError(code, message, { [field]: message });
}

/** The same for a record that is missing and one that is someone else's. */
export function notFound(): ApiError {
  return new ApiError('not_found', 'We could not find that. It may have been removed.');
}

export function notSignedIn(): ApiError {
  return new ApiError('not_signed_in', 'Please sign in.');
}

export function requireVersion(record: { version: number }, seenVersion: number): void {
  if (record.version === seenVersion) return;
  throw new ApiError('stale', 'Someone else has just changed this. Check their changes, then try again.');
}

/** Something that whoever ran the command can put right. It is printed as one line, with no stack. */
export class CommandError extends Error {}

export function messageOf(error: unknown): string {
  if (error instanceof AggregateError) return messageOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

/** Says what could not be done, before a cause that comes from the system. */
export function asCommandError(error: unknown, failure: string): CommandError {
  if (error instanceof CommandError) return error;
  return new CommandError(`${failure}: ${messageOf(error).replace(/\.$/, '')}.`, { cause: error });
}
