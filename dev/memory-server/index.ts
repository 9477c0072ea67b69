// The in-memory server for screen tests, as an axios adapter. The contract decides access and
// validates input; a write shows in later reads.

import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';
import { contract, type RouteKey } from '@domain/contract';
import { fieldProblems } from '@domain/contract/fields';
import type { RouteSpec } from '@domain/contract/route';
import { splitRouteKey } from '@domain/rules/addresses';
import { hasAccess } from '@domain/rules/roles';
import { notEnrolled } from '@domain/rules/sign-in';
import { accountsInMemory } from './accounts';
import { communityInMemory } from './community';
import { MemoryRefusal, type MemoryHandlers } from './handlers';
import { scheduleInMemory } from './schedule';
import { servicesInMemory } from './services';
import { resourcesInMemory } from './resources';
import { safetyInMemory } from './safety';

const routes = Object.entries<RouteSpec>(contract)
  .sort(([a], [b]) => a.split(':').length - b.split(':').length)
  .map(([key, spec]) => {
    const { method, path } = splitRouteKey(key);
    const pattern = new RegExp(`^${method} ${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    return { key: key as RouteKey, spec, pattern };
  });

function validate(schema: ZodType | undefined, input: unknown) {
  const result = schema?.safeParse(input ?? {});
  if (!result?.error) return result?.data;
  const fields = fieldProblems(result.error);
  throw new MemoryRefusal(422, {
    code: 'invalid',
    message: Object.values(fields)[0] ?? '',
    fields,
  });
}

export function createMemoryServer() {
  const accounts = accountsInMemory();
  const { members } = accounts;
  const features = {
    accounts,
    community: communityInMemory(),
    schedule: scheduleInMemory(members),
    services: servicesInMemory(members),
    resources: resourcesInMemory(members),
    safety: safetyInMemory(members),
  };
  const handlers: MemoryHandlers = Object.assign(
    {},
    ...Object.values(features).map(feature => feature.handlers)
  );

  function answer({ method, url, params, data, headers }: InternalAxiosRequestConfig) {
    const line = `${method} ${url}`;
    const body = typeof data === 'string' ? JSON.parse(data) : undefined;
    if (line === 'post /auth/session') {
      const user = members.find(({ email }) => email === body.email);
      if (!user) throw new MemoryRefusal(403, { code: 'not_enrolled', message: notEnrolled });
      return { token: `${user.id}.${user.role}.memory`, user };
    }

    const route = routes.find(({ pattern }) => pattern.test(line));
    const handle = route && handlers[route.key];
    if (!handle) throw new Error(`The in-memory server has no ${line}`);
    const { spec, pattern } = route;
    const member = members.find(({ id }) => String(headers.Authorization).includes(id));
    if (!member && spec.access !== 'public') {
      throw new MemoryRefusal(401, { code: 'signed_out', message: 'Sign in to continue' });
    }
    if (member && !hasAccess(member.role, spec.access)) {
      throw new MemoryRefusal(403, { code: 'forbidden', message: "You don't have access to that" });
    }
    const call = {
      member,
      params: pattern.exec(line)?.groups,
      query: validate(spec.query, params),
      body: validate(spec.body, body),
    };
    return handle(call as never);
  }

  const network = { failure: null as 'ERR_NETWORK' | 'ETIMEDOUT' | null };

  const adapter: AxiosAdapter = async config => {
    if (network.failure) throw new AxiosError('No answer', network.failure, config);
    const respond = (status: number, body: unknown) => ({
      status,
      statusText: '',
      headers: {},
      config,
      data: JSON.stringify(body),
    });
    try {
      return respond(200, answer(config));
    } catch (error) {
      if (!(error instanceof MemoryRefusal)) throw error;
      throw new AxiosError(
        error.message,
        undefined,
        config,
        undefined,
        respond(error.status, error.body)
      );
    }
  };

  return { ...features, adapter, network };
}
