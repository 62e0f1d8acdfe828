import { setTimeout as sleep } from 'node:timers/promises';
import { Server } from 'socket.io';
import { createContext } from './context.js';
import { errorBody, toRefusal } from './errors.js';
import { languageOf } from './i18n.js';
import { presentNotification } from './notification.js';
import { perform } from './perform.js';

const GATHER_MS = 25;

async function answerEvent(services, socket, operation, body) {
  const { token, language: asked } = socket.handshake.auth;
  const language = languageOf(asked);
  try {
    // The token was good when the socket opened; from then on only the sign-in must last.
    const actor = await services.identify.member(services, token, { at: socket.data.openedAt });
    await services.limit({ actor, routeOptions: {} });
    return await perform(operation, createContext(services, { actor, language }), { body });
  } catch (error) {
    const refusal = toRefusal(error);
    if (refusal.status >= 500) services.onError(error, `${operation.event} failed`);
    return errorBody(refusal, services.translate[language]);
  }
}

/**
 * `emit` reaches this process's phones at once. The other processes get the events of a few
 * milliseconds as one message. `drain` lets the last of them leave.
 */
function emitterOf(io, { config, translate }) {
  function emitHere(userId, event, payload) {
    const room = `user:${userId}`;
    if (!io.sockets.adapter.rooms.has(room)) return;
    const shown = event === 'notification' ? presentNotification(translate, payload) : payload;
    io.local.to(room).emit(event, shown);
  }
  const outbox = [];
  const flush = () => io.serverSideEmit('events', `[${outbox.splice(0)}]`);
  io.on('events', text => JSON.parse(text).forEach(event => emitHere(...event)));
  return {
    drain: () => outbox.length && sleep(2 * GATHER_MS),
    emit(...event) {
      if (config.databaseUrl && outbox.push(JSON.stringify(event)) === 1) {
        setTimeout(flush, GATHER_MS);
      }
      emitHere(...event);
    },
  };
}

/** The members' socket. With PostgreSQL, an event reaches its phone from any process. */
export async function createRealtime(services, httpServer) {
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 64 * 1024,
  });
  if (services.config.databaseUrl) {
    const { createAdapter } = await import('@socket.io/postgres-adapter');
    const errorHandler = error => services.onError(error, 'The socket adapter failed');
    io.adapter(createAdapter(services.pool, { errorHandler }));
  }
  const events = services.features.flatMap(feature => feature.events ?? []);

  io.use((socket, next) => {
    socket.data.openedAt = services.clock.now();
    services.identify.member(services, socket.handshake.auth.token).then(
      actor => {
        socket.data.rooms = [`user:${actor.id}`, `session:${actor.sessionId}`];
        next();
      },
      error => next(new Error(toRefusal(error).code)),
    );
  });
  io.on('connection', socket => {
    socket.join(socket.data.rooms);
    for (const operation of events) {
      socket.on(operation.event, async (body, acknowledge) => {
        const answer = await answerEvent(services, socket, operation, body);
        if (typeof acknowledge === 'function') acknowledge(answer);
      });
    }
  });

  return {
    io,
    ...emitterOf(io, services),
    endSession: sessionId => io.in(`session:${sessionId}`).disconnectSockets(true),
    /** Drops this process's connections, which then reconnect to another. */
    async close() {
      io.engine.close();
      await Promise.all([...io._nsps.values()].map(namespace => namespace.adapter.close()));
    },
  };
}
