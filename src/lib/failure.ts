// Errors whose messages are fit to show.

import type { ErrorBody } from '@domain/contract/fields';

export class Problem extends Error {
  constructor(
    message: string,
    /** What is wrong with each named field of a form. */
    readonly fields?: Record<string, string>
  ) {
    super(message);
  }
}

export const fieldProblem = (field: string, message: string) =>
  new Problem(message, { [field]: message });

/** The server said no. Trying again unchanged won't help. */
export class Refused extends Problem {
  readonly code: string;
  constructor(
    readonly status: number,
    body: ErrorBody
  ) {
    super(body.message, body.fields);
    this.code = body.code;
  }
}

export class Unreachable extends Problem {
  constructor() {
    super("You're offline; try again");
  }
}

export class TimedOut extends Problem {
  constructor() {
    super('That took too long. Try again.');
  }
}

/** The record has gone, or is no longer this member's to see. */
export const isGone = (error: unknown) =>
  error instanceof Refused && [403, 404].includes(error.status);

export const messageOf = (error: unknown) =>
  error instanceof Problem ? error.message : 'Something went wrong. Try again.';
