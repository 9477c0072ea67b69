// Sign-in with the college's account.

import { signInRoutes } from '@domain/contract/accounts';
import { phoneReturnAddress, signInPath } from '@domain/rules/sign-in';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import { invalid } from '@server/platform/http/refusal';
import { clearAbandonedLogins, finishLogin, redeemCode, startLogin } from './commands';
import { connectProvider, type ProviderSettings } from './provider';

export function collegeSignIn(settings: ProviderSettings): Feature {
  const provider = connectProvider(settings);
  const webReturnAddress = `${settings.publicUrl}/${signInPath}`;

  return {
    routes: implement(signInRoutes, {
      'GET /auth/authorize': async ({ runtime, query }) => {
        if (![webReturnAddress, phoneReturnAddress].includes(query.redirect_uri)) {
          throw invalid('redirect_uri', 'That return address is not allowed');
        }
        const address = await startLogin(runtime, provider, {
          returnAddress: query.redirect_uri,
          appState: query.state,
          appChallenge: query.code_challenge,
        });
        return response => response.redirect(address);
      },
      'GET /auth/callback': async ({ runtime, query }) => {
        const address = await finishLogin(runtime, provider, query);
        return response => response.redirect(address ?? `${webReturnAddress}?error=expired`);
      },
      'POST /auth/session': ({ runtime, body }) => redeemCode(runtime, body),
    }),
    jobs: [clearAbandonedLogins],
  };
}
