// The production server's settings, read from the environment.

import { z } from 'zod';

const isLoopback = (url: URL) => ['localhost', '127.0.0.1', '[::1]'].includes(url.hostname);

const required = z.string('is required').trim();
const list = required.transform(value =>
  value
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean)
);
const whole = (min: number, max: number) => {
  const rule = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(rule).int(rule).min(min, rule).max(max, rule);
};

const secureUrl = z
  .url({ protocol: /^https?$/, error: 'must be an https address', abort: true })
  .refine(
    value => value.startsWith('https:') || isLoopback(new URL(value)),
    'must be an https address, unless it is on this host'
  );

function isTimeZone(timeZone: string) {
  try {
    return Boolean(new Intl.DateTimeFormat('en-AU', { timeZone }));
  } catch {
    return false;
  }
}

export const commonSettings = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be an address like postgres://user:password@localhost:5432/verandah',
  }),
  PORT: whole(0, 65_535).default(3000),
  RATE_LIMIT_PER_MINUTE: whole(1, 1_000_000_000).default(600),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

export const productionSettings = commonSettings
  .extend({
    HOST: required.optional(),
    PUBLIC_URL: secureUrl.transform(value => new URL(value).origin),
    COLLEGE_NAME: required,
    COLLEGE_DOMAINS: list.pipe(z.array(z.hostname('must list domains, such as stmarys.edu.au'))),
    COLLEGE_TIME_ZONE: required.refine(isTimeZone, 'must be a zone such as Australia/Melbourne'),
    OIDC_ISSUER: secureUrl,
    OIDC_CLIENT_ID: required,
    OIDC_CLIENT_SECRET: required,
    PUSH_RELAY_URL: secureUrl.optional(),
    APP_ID: required.default('au.verandah.app'),
    TLS_CERT_FILE: required.optional(),
    TLS_KEY_FILE: required.optional(),
    TLS_PROXY: list.optional(),
  })
  .refine(
    ({ TLS_CERT_FILE, TLS_KEY_FILE, TLS_PROXY }) => TLS_PROXY || (TLS_CERT_FILE && TLS_KEY_FILE),
    {
      path: ['TLS_CERT_FILE'],
      error: 'and TLS_KEY_FILE are required, unless TLS_PROXY gives the address of a TLS proxy',
      when: () => true,
    }
  );

/** Names every wrong setting at once. An empty one counts as unset. */
export function readSettings<Settings>(schema: z.ZodType<Settings>, env: NodeJS.ProcessEnv) {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value))
  );
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])} ${message}`);
  throw new Error(['Check these settings:', ...lines].join('\n'));
}
