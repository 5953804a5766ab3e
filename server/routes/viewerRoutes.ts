import path from 'node:path';

import { fastifyStatic } from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { publicIdSchema } from '@/domain/schemas/play';

import { LINK_TYPES } from '../linkTypes';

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

  for (const { viewerPath, resourceName } of Object.values(LINK_TYPES)) {
    server.get<{ Params: { publicId?: string } }>(`${viewerPath}/:publicId?`, (request, reply) => {
      const publicId = publicIdSchema.safeParse(request.params.publicId).data;
      if (publicId) {
        // The browser requests the play while it is still downloading the page.
        reply.header('link', `</${resourceName}/${publicId}>; rel=preload; as=fetch; crossorigin`);
      }
      // The page holds the rest of its policy, with the hashes of its inline script and style.
      return reply
        .header('content-security-policy', "frame-ancestors 'none'")
        .header('cache-control', 'no-cache')
        .sendFile('index.html', VIEWER_DIRECTORY, { cacheControl: false });
    });
  }
}
