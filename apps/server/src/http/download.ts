import type { Readable } from 'node:stream';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import type { Log } from '../core/log';

/** A reply of raw bytes. */
export interface Download {
  mime: string;
  fileName: string;
  sizeBytes?: number;
  bytes: Readable | Buffer;
}

/** For the plain `filename`, which only old programs prefer to the full one beside it. */
function asciiName(fileName: string): string {
  return fileName
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[^\x20-\x7e]|["%/\\]/g, '_');
}

/** What people upload is never run as a page of the portal. A failure midway cuts the connection. */
export function sendDownload(log: Log, reply: FastifyReply, download: Download): Download['bytes'] {
  const { mime, fileName, sizeBytes, bytes } = download;
  reply.type(mime).headers({
    'content-disposition': contentDisposition(fileName, { fallback: asciiName(fileName) }),
    'content-security-policy': "sandbox; default-src 'none'",
    ...(sizeBytes !== undefined && { 'content-length': sizeBytes }),
  });
  if (Buffer.isBuffer(bytes)) return bytes;
  return bytes.once('error', (error) => {
    if (!reply.raw.destroyed) log.error(`GET ${reply.request.routeOptions.url}`, error);
  });
}
