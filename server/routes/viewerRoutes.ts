import path from 'node:path';

import { fastifyStatic } from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { publicIdSchema } from '@/domain/schemas/play';

/** The output directory of `npm run build:viewer`. */
const VIEWER_DIRECTORY = path.resolve(__dirname, '../../dist/viewer');

export async function registerViewerRoutes(server: FastifyInstance): Promise<void> {
  // Each asset has a content hash in its file name.
  await server.register(fastifyStatic, {
    root: path.join(VIEWER_DIRECTORY, 'assets'),
    prefix: '/assets/',
    preCompressed: true,
    immutable: true,
    maxAge: '1y',
  });

  server.get<{ Params: { publicId?: string } }>('/p/:publicId?', (request, reply) => {
    const publicId = publicIdSchema.safeParse(request.params.publicId).data;
    if (publicId) {
      // The browser requests the play while it is still downloading the page.
      reply.header('link', `</plays/${publicId}>; rel=preload; as=fetch; crossorigin`);
    }
    // The page holds the rest of its policy, with the hashes of its inline script and style.
    return reply
      .header('content-security-policy', "frame-ancestors 'none'")
      .header('cache-control', 'no-cache')
      .sendFile('index.html', VIEWER_DIRECTORY, { cacheControl: false });
  });
}
