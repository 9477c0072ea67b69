// Calls any route of the contract, with its types.

import type { AxiosRequestConfig } from 'axios';
import type { RouteInput, RouteKey, RouteOutput } from '@domain/contract';
import { fillPath, splitRouteKey } from '@domain/rules/addresses';
import { send } from './http.service';

interface AnyInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

export function callRoute<Key extends RouteKey>(
  key: Key,
  input: RouteInput<Key>,
  config?: AxiosRequestConfig
) {
  const { method, path } = splitRouteKey(key);
  const { params, query, body } = input as AnyInput;
  return send<RouteOutput<Key>>({
    ...config,
    method,
    url: fillPath(path, params),
    params: query,
    data: body,
  });
}
