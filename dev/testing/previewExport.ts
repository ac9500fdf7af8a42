import path from 'node:path';
import staticFiles from '@fastify/static';
import Fastify from 'fastify';
import { REPOSITORY, startTool } from '../tools';

export async function exportPreview(): Promise<void> {
  await startTool('dev/web', ['expo', 'export', '--platform', 'web', '--no-minify']).finished;
}

/** Serves the last export, which is quicker to load than the bundler's own server. */
export async function servePreviewExport(): Promise<{ url: string; stop: () => Promise<void> }> {
  const app = Fastify({ forceCloseConnections: true });
  await app.register(staticFiles, { root: path.join(REPOSITORY, 'dev/web/dist') });
  app.setNotFoundHandler((_request, reply) => reply.code(200).sendFile('index.html'));
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), stop: () => app.close() };
}
