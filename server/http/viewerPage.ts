import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { FastifyReply } from 'fastify';

import { escapeMarkup } from '@/domain/diagram/svgMarkup';

import { negotiateBody } from './negotiateBody';

/** The output directory of `npm run build:viewer`. */
export const VIEWER_DIRECTORY = path.resolve(__dirname, '../../dist/viewer');

const SITE_NAME = 'Pindown';
const gzipAsync = promisify(gzip);

/** What a chat shows for the page's address. */
export interface Preview {
  title: string;
  description: string;
}

/** A constant preview's page is compressed once, so refusing a browser's request costs little. */
const pagesByPreview = new WeakMap<Preview, Buffer>();

/** Sends the viewer, which chooses what to show from its address. */
export async function sendViewerPage(reply: FastifyReply, preview: Preview): Promise<FastifyReply> {
  const page = pagesByPreview.get(preview) ?? (await renderGzippedPage(preview));
  pagesByPreview.set(preview, page);
  // The page holds the rest of its policy, with the hashes of its inline script and style.
  reply.header('content-security-policy', "frame-ancestors 'none'");
  reply.header('cache-control', 'no-cache');
  return reply.send(negotiateBody(reply, 'text/html', page));
}

async function renderGzippedPage(preview: Preview): Promise<Buffer> {
  const template = await readFile(path.join(VIEWER_DIRECTORY, 'index.html'), 'utf8');
  // A replacement function, because `$&` and `$'` have a meaning in a replacement string.
  return gzipAsync(template.replace('{{preview}}', () => renderPreview(preview)));
}

function renderPreview(preview: Preview): string {
  const title = escapeMarkup(preview.title);
  const description = escapeMarkup(preview.description);
  return [
    `<title>${title} · ${SITE_NAME}</title>`,
    `<meta name="description" content="${description}">`,
    `<meta property="og:title" content="${title}">`,
    `<meta property="og:description" content="${description}">`,
    `<meta property="og:site_name" content="${SITE_NAME}">`,
    '<meta property="og:type" content="website">',
  ].join('');
}
