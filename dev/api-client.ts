// A REST client for the demo, the tests and the benchmarks. It holds each answer to the contract.

import { deepStrictEqual, strictEqual } from 'node:assert';
import { contract, type RouteInput, type RouteKey, type RouteOutput } from '@domain/contract';
import { errorBody } from '@domain/contract/fields';
import type { RouteSpec } from '@domain/contract/route';
import { apiBase, fillPath, splitRouteKey } from '@domain/rules/addresses';

export interface Extras {
  headers?: Record<string, string>;
  file?: { bytes: Uint8Array | string; name: string };
}

type LooseInput = Extras & { params?: Record<string, string>; query?: object; body?: unknown };

/** Has `status` and every member of the error's body. */
export class ApiRefusal extends Error {
  constructor(
    readonly status: number,
    body: unknown
  ) {
    super(errorBody.parse(body).message);
    Object.assign(this, body);
  }
}

function bodyOf({ file, body }: LooseInput) {
  if (!file)
    return body === undefined
      ? undefined
      : new Blob([JSON.stringify(body)], { type: 'application/json' });
  const form = new FormData();
  form.append('file', new Blob([file.bytes as BlobPart]), file.name);
  return form;
}

export function pathOf(key: string, { params, query = {} }: LooseInput) {
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  return (
    apiBase +
    fillPath(splitRouteKey(key).path, params) +
    (given.length ? `?${new URLSearchParams(given)}` : '')
  );
}

export function apiClient(origin: string, token?: string) {
  /** The response as it came, for answers that aren't JSON. */
  const raw = (key: string, input: LooseInput = {}) =>
    fetch(origin + pathOf(key, input), {
      method: splitRouteKey(key).method.toUpperCase(),
      headers: { ...(token && { Authorization: `Bearer ${token}` }), ...input.headers },
      body: bodyOf(input),
      redirect: 'manual',
    });

  async function call<Key extends RouteKey>(key: Key, input?: RouteInput<Key> & Extras) {
    const spec: RouteSpec = contract[key];
    const response = await raw(key, input as LooseInput);
    if (!response.ok) throw new ApiRefusal(response.status, await response.json());
    strictEqual(response.status, spec.status ?? (spec.response ? 200 : 204));
    const answer: unknown = spec.response && (await response.json());
    // Parsing drops whatever the contract doesn't list, so a leaked field shows as a difference.
    deepStrictEqual(answer, spec.response?.parse(answer));
    return answer as RouteOutput<Key>;
  }

  return { call, raw };
}
