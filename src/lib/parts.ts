// The app's outside parts, which its entry point hands in.

import { createContext, use, type ComponentType } from 'react';
import type { LiveEvent, LiveIds } from '@domain/contract/live';

type Unsubscribe = () => void;

export interface PushNotice {
  /** The app route that it is about. */
  link: string;
}

export interface PushGateway {
  /** Asks for permission if it never has. Null when this device can't get pushes. */
  obtainToken(): Promise<string | null>;
  isDenied(): Promise<boolean>;
  register(token: string): Promise<void>;
  unregister(token: string): Promise<void>;
  onReceived(handler: (notice: PushNotice) => void): Unsubscribe;
  /** Includes the tap that launched the app. */
  onTapped(handler: (notice: PushNotice) => void): Unsubscribe;
}

export interface LiveListener {
  onEvent(event: LiveEvent, ids: LiveIds): void;
  onConnect(): void;
  onDisconnect(): void;
}

export type ConnectLive = (token: string, listener: LiveListener) => Unsubscribe;

export interface AppParts {
  /** Shown on the sign-in screen. It passes each try to `attempt`, which reports failures. */
  SignInControl: ComponentType<{ attempt(signIn: () => Promise<unknown>): Promise<void> }>;
  /** Null where there are no pushes, and the inbox alone serves. */
  pushGateway: PushGateway | null;
  connectLive: ConnectLive;
}

export const PartsContext = createContext<AppParts | null>(null);

export function useParts() {
  const parts = use(PartsContext);
  if (!parts) throw new Error("The entry point must provide the app's parts");
  return parts;
}
