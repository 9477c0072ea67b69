// A real OpenID Connect provider that stands in for the college's. It vouches for any address.

import { generateKeyPairSync } from 'node:crypto';
import express from 'express';
import Provider from 'oidc-provider';
import { apiBase } from '@domain/rules/addresses';
import { listenOnLoopback } from './loopback';

const signingKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({
  format: 'jwk',
});
const LIFETIME_SECONDS = 600;

const loginPage = `<!doctype html><html lang="en"><title>College login</title>
  <meta name="viewport" content="width=device-width"><link rel="icon" href="data:,">
  <form method="post"><label>Address <input name="email"></label>
  <button>Log in</button> <button name="cancel" value="yes">Cancel</button></form>`;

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
    jwks: { keys: [signingKey] },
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

  return { settings, claims, stop };
}
