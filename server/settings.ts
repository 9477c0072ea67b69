// The production server's settings, read from the environment.

import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import pg from 'pg';
import { z } from 'zod';
import type { CollegeSettings } from './platform/scope';

const isThisHost = (host: string) =>
  ['localhost', '127.0.0.1', '::1', '[::1]'].includes(host) || host.startsWith('/');

function succeeds(attempt: () => unknown) {
  try {
    attempt();
    return true;
  } catch {
    return false;
  }
}

const required = z.string('is required');
const list = required
  .transform(value =>
    value
      .toLowerCase()
      .split(/[\s,]+/)
      .filter(Boolean)
  )
  .refine(items => items.length, 'is required');

function whole(min: number, max: number) {
  const rule = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(rule).int(rule).min(min, rule).max(max, rule);
}

const fileContents = required
  .refine(path => succeeds(() => readFileSync(path)), 'must be a file that the server can read')
  .transform(path => readFileSync(path));

const secureUrl = required.refine(value => {
  const url = URL.parse(value);
  return url?.protocol === 'https:' || (url?.protocol === 'http:' && isThisHost(url.hostname));
}, 'must be an https address, unless it is on this host');

const databaseUrl = z.url({
  protocol: /^postgres(ql)?$/,
  error: 'must be an address like postgres://user:password@localhost:5432/verandah',
});

/** A database on another host is reached over TLS, with its certificate checked. */
const secureDatabaseUrl = databaseUrl.transform((value, context) => {
  const url = new URL(value);
  if (
    isThisHost(
      url.searchParams.get('host') || decodeURIComponent(url.hostname) || new pg.Client().host
    )
  )
    return value;
  if (['disable', 'no-verify'].includes(url.searchParams.get('sslmode') ?? '')) {
    context.addIssue('must use TLS, unless it is on this host: remove its sslmode');
  }
  url.searchParams.set('sslmode', 'verify-full');
  return url.href;
});

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  "must list the proxy's IP addresses or ranges"
);

export const commonSettings = z.object({
  DATABASE_URL: databaseUrl,
  PORT: whole(0, 65_535).default(3000),
  RATE_LIMIT_PER_MINUTE: whole(1, Number.MAX_SAFE_INTEGER).default(600),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info'),
});

/** All that the server commands need. */
export const collegeSettings = commonSettings.extend({
  DATABASE_URL: secureDatabaseUrl,
  COLLEGE_NAME: required,
  COLLEGE_DOMAINS: list.pipe(z.array(z.hostname('must list domains, such as stmarys.edu.au'))),
  COLLEGE_TIME_ZONE: required.refine(
    timeZone => succeeds(() => new Intl.DateTimeFormat('en-AU', { timeZone })),
    'must be a zone such as Australia/Melbourne'
  ),
});

export const collegeFrom = (settings: z.output<typeof collegeSettings>): CollegeSettings => ({
  name: settings.COLLEGE_NAME,
  domains: settings.COLLEGE_DOMAINS,
  timeZone: settings.COLLEGE_TIME_ZONE,
});

export const productionSettings = collegeSettings
  .extend({
    HOST: required.optional(),
    PUBLIC_URL: secureUrl
      .refine(value => (URL.parse(value)?.pathname ?? '/') === '/', 'must have no path')
      .transform(value => new URL(value).origin),
    OIDC_ISSUER: secureUrl.refine(
      value => !/\/(common|organizations|consumers)\//i.test(value),
      "must name the college's own tenant"
    ),
    OIDC_CLIENT_ID: required,
    OIDC_CLIENT_SECRET: required,
    PUSH_RELAY_URL: secureUrl.optional(),
    APP_ID: required.default('au.verandah.app'),
    TLS_CERT_FILE: fileContents.optional(),
    TLS_KEY_FILE: fileContents.optional(),
    TLS_PROXY: list.pipe(z.array(proxyAddress)).optional(),
  })
  .refine(
    ({ TLS_CERT_FILE, TLS_KEY_FILE, TLS_PROXY }) => TLS_PROXY || (TLS_CERT_FILE && TLS_KEY_FILE),
    {
      path: ['TLS_CERT_FILE'],
      error: 'and TLS_KEY_FILE are required, unless TLS_PROXY gives the address of a TLS proxy',
      when: () => true,
    }
  )
  .refine(
    ({ TLS_CERT_FILE: cert, TLS_KEY_FILE: key }) =>
      cert && key ? succeeds(() => createSecureContext({ cert, key })) : !cert && !key,
    {
      path: ['TLS_KEY_FILE'],
      error: 'must hold the key of the certificate in TLS_CERT_FILE, both in PEM',
      when: () => true,
    }
  );

/** Names every wrong setting at once. An empty one counts as unset. */
export function readSettings<Settings>(schema: z.ZodType<Settings>, env: NodeJS.ProcessEnv) {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])} ${message}`);
  throw new Error(['Check these settings:', ...lines].join('\n'));
}
