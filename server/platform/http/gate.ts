// Decides whether a request gets in: its session, its rate and its route's level of access.

import type { Request, Response } from 'express';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { hasAccess, type Access } from '@domain/rules/roles';
import type { Authenticate } from '../realtime';
import { forbidden, signedOut, tooMany } from './refusal';

// Before sign-in there is only the address to count by, and a whole college shares one.
const ADDRESS_ALLOWANCE = 10;

export type Gate = ReturnType<typeof createGate>;

function rateLimit(points: number) {
  const limiter = new RateLimiterMemory({ points, duration: 60 });
  return (key: string, response: Response) =>
    limiter.consume(key).catch(({ msBeforeNext }: RateLimiterRes) => {
      response.setHeader('Retry-After', Math.ceil(msBeforeNext / 1000));
      throw tooMany("That's a lot at once. Wait a minute and try again.");
    });
}

export function createGate(authenticate: Authenticate, perMinute: number) {
  const countMember = rateLimit(perMinute);
  const countAddress = rateLimit(perMinute * ADDRESS_ALLOWANCE);

  return async (access: Access, request: Request, response: Response) => {
    if (access === 'public') {
      await countAddress(request.ip ?? '', response);
      return null;
    }
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const member = token ? await authenticate(token) : null;
    if (!member) throw signedOut();
    await countMember(member.id, response);
    if (!hasAccess(member.role, access)) throw forbidden();
    return member;
  };
}
