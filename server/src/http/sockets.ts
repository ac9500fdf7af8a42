import type { Server as HttpServer } from 'node:http';
import { ApiError } from '@lamppost/core';
import { authenticate } from '../accounts/authenticate';
import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { rooms, type RunnerSocket } from '../platform/sockets';
import { createFanOut } from './fanOut';

async function admit(ctx: Context, socket: RunnerSocket): Promise<void> {
  const token: unknown = socket.handshake.auth.token;
  const viewer = await authenticate(ctx, typeof token === 'string' ? token : undefined, 'runner');
  socket.data.userId = viewer.id;
  await socket.join([rooms.runner(viewer.id), rooms.session(viewer.tokenHash)]);
}

export function acceptSockets(httpServer: HttpServer, ctx: Context, features: Feature[]): void {
  ctx.sockets.adapter(createFanOut(ctx));
  // WebSockets alone need no sticky routing between server processes.
  ctx.sockets.attach(httpServer, { transports: ['websocket'], maxHttpBufferSize: 4096 });

  ctx.sockets.use((socket, next) => {
    admit(ctx, socket).then(
      () => next(),
      (error: unknown) => next(new Error(error instanceof ApiError ? error.code : 'internal')),
    );
  });
  ctx.sockets.on('connection', (socket) => {
    for (const feature of features) feature.onSocket?.(ctx, socket);
  });
}
