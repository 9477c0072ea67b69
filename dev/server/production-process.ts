// Runs the built production server as a process of its own, for the browser tests and benchmarks.

import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import type { ProviderSettings } from '@server/features/sign-in/provider';
import { scripts } from '../../package.json';
import { devCollege } from '../college';

export const productionEnv = (databaseUrl: string, login: ProviderSettings) => ({
  DATABASE_URL: databaseUrl,
  PORT: new URL(login.publicUrl).port,
  PUBLIC_URL: login.publicUrl,
  TLS_PROXY: '127.0.0.1',
  COLLEGE_NAME: devCollege.name,
  COLLEGE_DOMAINS: devCollege.domains.join(),
  COLLEGE_TIME_ZONE: devCollege.timeZone,
  OIDC_ISSUER: login.issuer,
  OIDC_CLIENT_ID: login.clientId,
  OIDC_CLIENT_SECRET: login.clientSecret,
});

/** Runs Node to its end, with no settings but these. */
export const runCommand = (args: string[], env = {}) =>
  promisify(execFile)(process.execPath, args, { env: env as NodeJS.ProcessEnv });

/** Runs a script, or what `npm start` runs. Resolves once that prints a line of JSON with its `port`. */
export async function startProcess(env: Record<string, string>, script?: string) {
  const child = spawn(process.execPath, script ? [script] : scripts.start.split(' ').slice(1), {
    env: { ...process.env, TZ: 'UTC', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const logLines: string[] = [];
  const port = await new Promise<number>((resolve, reject) => {
    void exited.then(() => reject(new Error(`${script} stopped before it listened`)));
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      if (line.includes('"port"')) resolve(JSON.parse(line).port);
    });
  });

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exited;
    return exitCode as number | null;
  }
  return { origin: `http://127.0.0.1:${port}`, pid: child.pid, logLines, stop };
}
