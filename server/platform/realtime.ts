// Socket.IO, signed in with the API's token and shared between processes through PostgreSQL.

import type { Server as HttpServer, IncomingMessage } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Server, type Socket } from 'socket.io';
import type { LiveEvent, LiveIds } from '@domain/contract/live';
import { isStaff } from '@domain/rules/roles';
import { poolForAdapter } from './database/adapter-pool';
import { gatherHints, type Hint } from './hints';
import type { Log } from './log';
import type { Actor, Audience } from './scope';

export type Realtime = ReturnType<typeof createRealtime>;
export type Authenticate = (token: string) => Promise<Actor | null>;

// Both are for one member in one process.
const MOST_SOCKETS = 50;
const CONNECTIONS_PER_MINUTE = 300;

const memberRoom = (id: string) => `member:${id}`;
const sessionRoom = (id: string) => `session:${id}`;
const refuse = (reason: string) => () => Promise.reject(new Error(reason));

export function createRealtime(pool: Pool, authenticate: Authenticate, log: Log) {
  const errorHandler = (err: Error) => log.warn({ err }, 'A socket event may have been lost');
  const connections = new RateLimiterMemory({ points: CONNECTIONS_PER_MINUTE, duration: 60 });
  const lent = poolForAdapter(pool, catchEveryoneUp);
  const io: Server = new Server({
    adapter: createAdapter(lent.pool, { errorHandler }),
    serveClient: false,
    // Clients send nothing but their token, and send that at once.
    maxHttpBufferSize: 4096,
    connectTimeout: 15_000,
  });

  const dropConnections = () => io.sockets.sockets.forEach(({ conn }) => conn.close());
  io.on('catch up', dropConnections);

  /** For when events may have been lost. The clients of every process reconnect and refetch. */
  function catchEveryoneUp() {
    dropConnections();
    io.serverSideEmit('catch up');
  }

  function deliver(batch: Hint[]) {
    for (const { rooms, event, ids } of batch) io.local.to(rooms).emit(event, ids);
  }
  io.on('hints', deliver);
  const hints = gatherHints(batch => {
    deliver(batch);
    io.serverSideEmit('hints', batch);
  });

  async function admit(socket: Socket) {
    const { token } = socket.handshake.auth;
    const member =
      typeof token === 'string' && (await authenticate(token).catch(refuse('unavailable')));
    if (!member) throw new Error('signed_out');
    await connections.consume(member.id).catch(refuse('too_many'));
    const open = io.sockets.adapter.rooms.get(memberRoom(member.id));
    if (open && open.size >= MOST_SOCKETS) throw new Error('too_many');
    socket.data = member;
  }
  io.use((socket, next) => void admit(socket).then(() => next(), next));

  const checkSession = (socket: Socket) =>
    authenticate(socket.handshake.auth.token).then(
      current => current ?? socket.disconnect(true),
      () => socket.conn.close()
    );

  io.on('connection', socket => {
    const member = socket.data as Actor;
    void socket.join(['everyone', memberRoom(member.id), sessionRoom(member.sessionId)]);
    if (isStaff(member.role)) void socket.join('staff');
    socket.onAny(() => socket.disconnect(true));
    // A session that ended between the check and the join has missed its disconnection.
    void checkSession(socket);
  });

  return {
    attach: (server: HttpServer, allows = (_request: IncomingMessage) => true) =>
      void io.attach(server, { allowRequest: (request, decide) => decide(null, allows(request)) }),
    emit: (audience: Audience, event: LiveEvent, ids: LiveIds = {}) =>
      hints.add(Array.isArray(audience) ? audience.map(memberRoom) : [audience], event, ids),
    disconnect(sessionIds: string[]) {
      if (!sessionIds.length) return;
      const ended = io.in(sessionIds.map(sessionRoom));
      // The adapter would tell the other processes first, and meanwhile an event could get through.
      ended.local.disconnectSockets(true);
      ended.disconnectSockets(true);
    },
    catchEveryoneUp,
    checkSessions: () => Promise.all([...io.sockets.sockets.values()].map(checkSession)),
    /** Also closes the HTTP server, once its requests have finished. */
    async close() {
      await io.close();
      hints.flush();
      await lent.close();
    },
  };
}
