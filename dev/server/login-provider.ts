// A real OpenID Connect provider that stands in for the college's. It vouches for any address.

import { generateKeyPairSync, sign, type KeyObject } from 'node:crypto';
import express from 'express';
import Provider from 'oidc-provider';
import { apiBase } from '@domain/rules/addresses';
import { listenOnLoopback } from './loopback';

const signingKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;
const LIFETIME_SECONDS = 600;

const loginPage = `<!doctype html><html lang="en"><title>College login</title>
  <meta name="viewport" content="width=device-width"><link rel="icon" href="data:,">
  <form method="post"><label>Address <input name="email"></label>
  <button>Log in</button> <button name="cancel" value="yes">Cancel</button></form>`;

interface Forgery {
  header?: object;
  claims?: object;
  key?: KeyObject;
}

function forged(idToken: string, { header, claims, key = signingKey }: Forgery) {
  const signed = idToken
    .split('.', 2)
    .map(part => JSON.parse(Buffer.from(part, 'base64url').toString()))
    .map((part, index) => JSON.stringify({ ...part, ...(index ? claims : header) }))
    .map(part => Buffer.from(part).toString('base64url'))
    .join('.');
  return `${signed}.${sign('sha256', Buffer.from(signed), key).toString('base64url')}`;
}

export async function startLoginProvider(publicUrl: string) {
  const { server, origin: issuer, stop } = await listenOnLoopback();
  const settings = { publicUrl, issuer, clientId: 'verandah', clientSecret: 'stand-in-secret' };
  /** Claims to send for a login name, in place of the usual ones. */
  const claims = new Map<string, object>();

  const provider = new Provider(issuer, {
    clients: [
      {
        client_id: settings.clientId,
        client_secret: settings.clientSecret,
        token_endpoint_auth_method: 'client_secret_post',
        redirect_uris: [`${publicUrl}${apiBase}/auth/callback`],
      },
    ],
    jwks: { keys: [signingKey.export({ format: 'jwk' })] },
    cookies: { keys: ['stand-in-cookie-key'] },
    features: { devInteractions: { enabled: false } },
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map(kind => [
        kind,
        LIFETIME_SECONDS,
      ])
    ),
    conformIdTokenClaims: false,
    claims: { email: ['email', 'email_verified'], profile: ['preferred_username', 'tid', 'oid'] },
    findAccount: (_context, sub) => ({
      accountId: sub,
      claims: () => ({ sub, ...(claims.get(sub) ?? { email: sub, email_verified: true }) }),
    }),
  });

  let forgery: Forgery | undefined;
  provider.use(async (context, next) => {
    await next();
    const tokens = context.body as { id_token?: string } | undefined;
    if (forgery && tokens?.id_token) tokens.id_token = forged(tokens.id_token, forgery);
  });
  /** Alters every later ID token. */
  const forge = (changes: Forgery) => void (forgery = changes);

  const app = express()
    .get('/interaction/:uid', (_request, response) => void response.send(loginPage))
    .post('/interaction/:uid', express.urlencoded(), async (request, response) => {
      const { email: accountId, cancel } = request.body;
      if (cancel)
        return provider.interactionFinished(request, response, { error: 'access_denied' });
      const grant = new provider.Grant({ accountId, clientId: settings.clientId });
      grant.addOIDCScope('openid email profile');
      await provider.interactionFinished(request, response, {
        login: { accountId },
        consent: { grantId: await grant.save() },
      });
    })
    .use(provider.callback());
  server.on('request', app);

  return { settings, claims, forge, stop };
}
