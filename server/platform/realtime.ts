// Socket.IO, signed in with the API's token and shared between processes through PostgreSQL.

import type { Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import { Server } from 'socket.io';
import type { LiveEvent, LiveIds } from '@domain/contract/live';
import { isStaff } from '@domain/rules/roles';
import { poolForAdapter } from './database/adapter-pool';
import type { Log } from './log';
import type { Actor, Audience } from './scope';

export type Realtime = ReturnType<typeof createRealtime>;
export type Authenticate = (token: string) => Promise<Actor | null>;

const memberRoom = (id: string) => `member:${id}`;
const sessionRoom = (id: string) => `session:${id}`;

export function createRealtime(pool: Pool, authenticate: Authenticate, log: Log) {
  const errorHandler = (err: Error) => log.warn({ err }, 'A socket event may have been lost');
  // Events were missed meanwhile. Clients reconnect, which checks their sessions, and refetch.
  const lent = poolForAdapter(pool, () => io.sockets.sockets.forEach(({ conn }) => conn.close()));
  const io: Server = new Server({
    adapter: createAdapter(lent.pool, { errorHandler }),
    serveClient: false,
    // Clients send nothing but their token.
    maxHttpBufferSize: 4096,
  });

  io.use((socket, next) => {
    const { token } = socket.handshake.auth;
    if (typeof token !== 'string') return next(new Error('signed_out'));
    authenticate(token).then(
      member => {
        socket.data = member;
        next(member ? undefined : new Error('signed_out'));
      },
      () => next(new Error('unavailable'))
    );
  });

  io.on('connection', socket => {
    const member = socket.data as Actor;
    void socket.join([memberRoom(member.id), sessionRoom(member.sessionId)]);
    if (isStaff(member.role)) void socket.join('staff');
    // A session that ended between the check and the join has missed its disconnection.
    authenticate(socket.handshake.auth.token).then(
      current => current ?? socket.disconnect(true),
      () => socket.conn.close()
    );
  });

  // To Socket.IO, an empty list of rooms means everyone.
  return {
    attach: (server: HttpServer) => void io.attach(server),
    emit(audience: Audience, event: LiveEvent, ids: LiveIds = {}) {
      if (audience === 'everyone') io.emit(event, ids);
      else if (audience === 'staff') io.to('staff').emit(event, ids);
      else if (audience.length) io.to(audience.map(memberRoom)).emit(event, ids);
    },
    disconnect(sessionIds: string[]) {
      if (sessionIds.length) io.in(sessionIds.map(sessionRoom)).disconnectSockets(true);
    },
    /** Also closes the HTTP server, once its requests have finished. */
    close: () => io.close().then(lent.close),
  };
}
