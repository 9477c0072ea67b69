// The axios client: adds the token, notes whether the server answers, and sorts failures.

import { create, isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ErrorBody } from '@domain/contract/fields';
import { apiBase } from '@domain/rules/addresses';
import { Problem, Refused, TimedOut, Unreachable } from '@/lib/failure';
import { apiUrl } from '@/lib/settings';
import { setOffline, useConnection } from '@/store/connection.store';
import { useSession } from '@/store/session.store';

const TIMEOUT_MS = 15_000;
// What a proxy answers when the server behind it is down.
const gatewayStatuses = [502, 503, 504];

export const http = create({
  baseURL: apiUrl + apiBase,
  timeout: TIMEOUT_MS,
  // Expo's fetch can neither send a file by its address nor report progress.
  adapter: 'xhr',
  transitional: { clarifyTimeoutError: true },
});

export const bearer = (token: string | null) => `Bearer ${token}`;

let onTokenRefused = () => {};
export const whenTokenRefused = (handler: () => void) => void (onTokenRefused = handler);

/** A request for bytes gets its refusal as bytes too. */
function refusalIn({ data, headers }: AxiosResponse): ErrorBody | undefined {
  const isUnparsed = data instanceof ArrayBuffer && /json/.test(String(headers['content-type']));
  return isUnparsed ? JSON.parse(new TextDecoder().decode(data)) : data;
}

function sortFailure(error: unknown) {
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') return error;
  const { response, config, code } = error;
  if (code === 'ETIMEDOUT') return new TimedOut();
  const unreachable = !response || gatewayStatuses.includes(response.status);
  setOffline(unreachable);
  if (unreachable) return new Unreachable();
  const refusal = refusalIn(response);
  if (response.status >= 500 || !refusal?.code) return error;
  // A late answer to an earlier session must not end this one.
  const usedCurrentToken = config?.headers.Authorization === bearer(useSession.getState().token);
  if (refusal.code === 'signed_out' && usedCurrentToken) onTokenRefused();
  return new Refused(response.status, refusal);
}

export async function send<Data>(config: AxiosRequestConfig) {
  const { token } = useSession.getState();
  if (token && config.method !== 'get' && useConnection.getState().offline) throw new Unreachable();
  try {
    const headers = { ...(token && { Authorization: bearer(token) }), ...config.headers };
    const { data } = await http.request<Data>({ ...config, headers });
    setOffline(false);
    // Otherwise its caller would store the answer, or take its next step, as the next member.
    if (token && token !== useSession.getState().token)
      throw new Problem('That was cut off by signing out');
    return data;
  } catch (error) {
    throw sortFailure(error);
  }
}

/** For files, which time out after 15 s without progress, not 15 s in all. */
export async function transfer<Data>(
  config: AxiosRequestConfig,
  onProgress?: (share: number) => void
) {
  const stalled = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function progressed({ progress }: { progress?: number }) {
    clearTimeout(timer);
    timer = setTimeout(() => stalled.abort(), TIMEOUT_MS);
    if (progress !== undefined) onProgress?.(progress);
  }
  progressed({ progress: 0 });
  try {
    return await send<Data>({
      ...config,
      timeout: 0,
      signal: stalled.signal,
      onUploadProgress: progressed,
      onDownloadProgress: progressed,
    });
  } catch (error) {
    throw isCancel(error) ? new TimedOut() : error;
  } finally {
    clearTimeout(timer);
  }
}

export const download = (url: string, onProgress?: (share: number) => void) =>
  transfer<ArrayBuffer>({ method: 'get', url, responseType: 'arraybuffer' }, onProgress);
