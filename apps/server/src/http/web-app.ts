import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../core/errors';

/** `dist/web`, whether this module runs from its source or from the bundle in `dist`. */
export const WEB_DIR = fileURLToPath(
  new URL(import.meta.url.endsWith('.ts') ? '../../../../dist/web' : './web', import.meta.url),
);

/** Expo puts a hash of the content in the name of every file under these. */
const HASHED_PATH = /^\/(_expo|assets)\//;
/** Missing, these must not be answered with the app's page. */
const FILE_PATH = /^\/(_expo\/|assets\/|sw\.js|manifest\.webmanifest)/;
const API_PATH = /^\/api(\/|\?|$)/;

/** The text of each `<style>` in the built app's page. */
export function stylesOfApp(webDir: string): string[] {
  const page = join(webDir, 'index.html');
  return (existsSync(page) && readFileSync(page, 'utf8').match(/(?<=<style>).*?(?=<\/style>)/gs)) || [];
}

/** Serves the exported app. Any address that is not a file or the API is one of its screens. */
export async function registerWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  await app.register(serveStatic, {
    root: webDir,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    suppressWarning: true,
    setHeaders(reply) {
      const isHashed = HASHED_PATH.test(reply.request.url);
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  app.setNotFoundHandler(async ({ method, url }, reply) => {
    const isScreen = ['GET', 'HEAD'].includes(method) && !API_PATH.test(url) && !FILE_PATH.test(url);
    if (!isScreen) throw notFound();
    if (existsSync(join(webDir, 'index.html'))) return reply.sendFile('index.html');
    return reply.code(503).send('The web app is not built. Start the portal with “npm start” to build it.\n');
  });
}
