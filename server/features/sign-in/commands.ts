// The three steps of a login. The app ends with a one-time code that only its PKCE verifier redeems.

import { and, eq, gt, lt } from 'drizzle-orm';
import { HOUR, MINUTE } from '@domain/rules/college-time';
import { signInFailed } from '@domain/rules/sign-in';
import { Refusal } from '@server/platform/http/refusal';
import type { Job } from '@server/platform/jobs';
import { scopeOf, transact, type Runtime } from '@server/platform/runtime';
import { digestOf, newSecret } from '@server/platform/secrets';
import { openSession } from '../accounts/sessions';
import { admit, refuseStranger } from './admission';
import { identityFrom } from './identity';
import type { Provider } from './provider';
import { loginAttempts, loginCodes } from './tables';

const ATTEMPT_LIFETIME = 15 * MINUTE;
const CODE_LIFETIME = 2 * MINUTE;

interface AppRequest {
  returnAddress: string;
  appState: string;
  appChallenge: string;
}

const backToApp = ({ returnAddress, appState }: AppRequest, result: Record<string, string>) =>
  `${returnAddress}?${new URLSearchParams({ ...result, state: appState })}`;

function giveUp({ log }: Runtime, request: AppRequest, err: unknown) {
  log.warn({ err }, 'A login failed at the provider');
  return backToApp(request, { error: 'access_denied' });
}

/** Gives the address to send the browser to. */
export async function startLogin(runtime: Runtime, provider: Provider, request: AppRequest) {
  const { db, now } = scopeOf(runtime);
  const checks = { state: newSecret(), nonce: newSecret(), verifier: newSecret() };
  const expiresAt = new Date(+now + ATTEMPT_LIFETIME);
  await db.insert(loginAttempts).values({ ...checks, ...request, expiresAt });
  return provider.loginUrl(checks).catch(error => giveUp(runtime, request, error));
}

/** Gives the address to send the browser to, or null for a login that this server isn't awaiting. */
export async function finishLogin(runtime: Runtime, provider: Provider, answer: { state: string }) {
  const { db, now, college } = scopeOf(runtime);
  const [attempt] = await db
    .delete(loginAttempts)
    .where(and(eq(loginAttempts.state, answer.state), gt(loginAttempts.expiresAt, now)))
    .returning();
  if (!attempt) return null;
  try {
    const code = newSecret();
    await db.insert(loginCodes).values({
      codeDigest: digestOf(code),
      appChallenge: attempt.appChallenge,
      identity: identityFrom(await provider.claimsFrom(answer, attempt), college),
      expiresAt: new Date(+now + CODE_LIFETIME),
    });
    return backToApp(attempt, { code });
  } catch (error) {
    return giveUp(runtime, attempt, error);
  }
}

export async function redeemCode(runtime: Runtime, proof: { code: string; codeVerifier: string }) {
  const { db, now } = scopeOf(runtime);
  // Outside the transaction, so that a failed try also uses the code up.
  const [login] = await db
    .delete(loginCodes)
    .where(and(eq(loginCodes.codeDigest, digestOf(proof.code)), gt(loginCodes.expiresAt, now)))
    .returning();
  if (login?.appChallenge !== digestOf(proof.codeVerifier)) {
    throw new Refusal(401, 'sign_in_failed', signInFailed);
  }
  const { identity } = login;
  if (!identity) throw refuseStranger();
  return transact(runtime, null, async tx => openSession(tx, await admit(tx, identity)));
}

export const clearAbandonedLogins: Job = {
  name: 'clear abandoned logins',
  everyMs: HOUR,
  async run({ database: { db }, clock }) {
    await db.delete(loginAttempts).where(lt(loginAttempts.expiresAt, clock()));
    await db.delete(loginCodes).where(lt(loginCodes.expiresAt, clock()));
  },
};
