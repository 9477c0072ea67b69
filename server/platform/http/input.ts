// Reads a request's parameters, query and body against the contract.

import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import type { ZodType } from 'zod';
import { fieldProblems, id } from '@domain/contract/fields';
import { limits } from '@domain/rules/limits';
import { invalid, invalidFields, notFound, tooLarge } from './refusal';

// Any content type: a body that was skipped for its label would be a change silently lost.
const parseJson = promisify(express.json({ limit: limits.bodyBytes, type: () => true }));

export function validate<Value>(schema: ZodType<Value>, input: unknown) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw invalidFields(fieldProblems(result.error));
}

export function readParams({ params }: Request) {
  for (const name in params) {
    if (name !== 'id' && !name.endsWith('Id')) continue;
    const parsed = id.safeParse(params[name]);
    if (!parsed.success) throw notFound();
    params[name] = parsed.data;
  }
  return params;
}

/** A blank parameter counts as not given, as in `?from=&to=`. */
export function readQuery(schema: ZodType, { query }: Request) {
  for (const name in query) if (query[name] === '') delete query[name];
  return validate(schema, query);
}

const DEEPEST_NESTING = 8;

const nestsWithin = (value: unknown, depth: number): boolean =>
  typeof value !== 'object' ||
  !value ||
  (depth > 0 && Object.values(value).every(inner => nestsWithin(inner, depth - 1)));

export async function readBody(schema: ZodType, request: Request, response: Response) {
  await parseJson(request, response).catch((error: { status?: number }) => {
    throw error.status === 413
      ? tooLarge('That is too much to send at once')
      : invalid('body', 'The body must be a JSON object, in UTF-8');
  });
  if (!nestsWithin(request.body, DEEPEST_NESTING)) {
    throw invalid('body', `The body can nest at most ${DEEPEST_NESTING} deep`);
  }
  return validate(schema, request.body ?? {});
}
