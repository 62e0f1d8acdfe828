import { iceServers, NAMESPACE, seatFor, ticketFor } from './rooms.js';

/** Passes offers, answers and candidates between a room's two sides. Media never comes here. */
export function serveSignalling(services) {
  const calls = services.realtime.io.of(NAMESPACE);

  async function admit(socket) {
    const seat = await seatFor(services, socket.handshake.auth.ticket);
    if (!seat) return new Error('refused');
    // The URL's ticket is short-lived; this one lets the page come back after a lost connection.
    socket.data = { seat, ticket: await ticketFor(services, seat, seat.closesAt) };
    return undefined;
  }

  calls.use((socket, next) =>
    admit(socket).then(next, error => {
      services.onError(error, 'Admitting to a call failed');
      next(new Error('unavailable'));
    }),
  );

  calls.on('connection', socket => {
    const { seat, ticket } = socket.data;
    const chair = `${seat.roomId}:${seat.side}`;
    calls.in(chair).except(socket.id).disconnectSockets();
    socket.join([seat.roomId, chair]);
    socket.emit('admitted', {
      side: seat.side,
      ticket,
      iceServers: iceServers(services.config, seat),
    });
    const relay = signal => calls.to(seat.roomId).except(chair).emit('signal', signal);
    socket.on('signal', relay);
    // A side that was replaced by its own newer page has not left.
    socket.on(
      'disconnect',
      reason => reason !== 'server namespace disconnect' && relay({ bye: true }),
    );
  });
}
