// A browser has no device token. Its members hear through the inbox, which the socket keeps current.

import type { PushGateway } from '@/lib/parts';

export const pushGateway: PushGateway | null = null;
