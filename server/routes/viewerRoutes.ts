import path from 'node:path';

import { fastifyStatic } from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { publicIdSchema } from '@/domain/schemas/play';

import { sendViewerPage, VIEWER_DIRECTORY } from '../http/viewerPage';
import type { LinkStore } from '../links/linkStore';
import { LINK_TYPES } from '../links/linkTypes';

const HOME_PREVIEW = {
  title: 'Basketball plays',
  description: 'Coaches draw plays in the Pindown app, and their teams watch them here.',
};

export async function registerViewerRoutes(
  server: FastifyInstance,
  { stores }: { stores: LinkStore[] },
): Promise<void> {
  // Each asset has a content hash in its file name.
  await server.register(fastifyStatic, {
    root: path.join(VIEWER_DIRECTORY, 'assets'),
    prefix: '/assets/',
    preCompressed: true,
    immutable: true,
    maxAge: '1y',
  });

  server.get('/', (_request, reply) => sendViewerPage(reply, HOME_PREVIEW));
  for (const store of stores) registerLinkPage(server, store);
}

function registerLinkPage(server: FastifyInstance, store: LinkStore): void {
  const { viewerPath, resourceName, preview } = LINK_TYPES[store.kind];

  server.get<{ Params: { publicId?: string } }>(
    `${viewerPath}/:publicId?`,
    async (request, reply) => {
      const publicId = publicIdSchema.safeParse(request.params.publicId).data;
      if (!publicId) return sendViewerPage(reply, preview);

      // The browser requests the snapshot while it is still downloading the page.
      reply.header('link', `</${resourceName}/${publicId}>; rel=preload; as=fetch; crossorigin`);
      // `Database` has logged a failure. The page is still sent, and offers a retry.
      const name = await store.findName(publicId).catch(() => undefined);
      return sendViewerPage(reply, name ? { ...preview, title: name } : preview);
    },
  );
}
