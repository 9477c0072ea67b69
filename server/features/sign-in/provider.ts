// The college's OpenID Connect provider, with this server as a confidential client.

import * as oidc from 'openid-client';
import { apiBase } from '@domain/rules/addresses';

export interface ProviderSettings {
  publicUrl: string;
  issuer: string;
  clientId: string;
  clientSecret: string;
}

interface Checks {
  state: string;
  nonce: string;
  verifier: string;
}

export type Provider = ReturnType<typeof connectProvider>;

export function connectProvider({ publicUrl, issuer, clientId, clientSecret }: ProviderSettings) {
  const callbackUrl = `${publicUrl}${apiBase}/auth/callback`;
  const execute = [oidc.enableNonRepudiationChecks];
  // The settings allow plain HTTP only on this host.
  if (issuer.startsWith('http:')) execute.push(oidc.allowInsecureRequests);

  // Found at first use, so that an outage at the provider doesn't stop the server starting.
  let known: oidc.Configuration | undefined;
  const configuration = async () =>
    (known ??= await oidc.discovery(new URL(issuer), clientId, clientSecret, undefined, {
      execute,
      timeout: 10,
    }));

  return {
    async loginUrl({ state, nonce, verifier }: Checks) {
      return oidc.buildAuthorizationUrl(await configuration(), {
        redirect_uri: callbackUrl,
        scope: 'openid email profile',
        // On a shared computer, the next person must not walk into the last one's account.
        prompt: issuer === 'https://accounts.google.com' ? 'select_account' : 'login',
        state,
        nonce,
        code_challenge: await oidc.calculatePKCECodeChallenge(verifier),
        code_challenge_method: 'S256',
      }).href;
    },

    async claimsFrom(answer: Record<string, unknown>, { state, nonce, verifier }: Checks) {
      const url = new URL(callbackUrl);
      for (const [name, value] of Object.entries(answer)) url.searchParams.set(name, String(value));
      const tokens = await oidc.authorizationCodeGrant(await configuration(), url, {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: verifier,
      });
      const claims = tokens.claims();
      if (!claims) throw new Error('The provider sent no ID token');
      return claims;
    },
  };
}
