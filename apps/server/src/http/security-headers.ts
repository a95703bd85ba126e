import { createHash } from 'node:crypto';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../core/dependencies';

const FOR_CALLS_AND_SCANS = ['camera', 'microphone', 'display-capture'];
const NEVER_USED = ['geolocation', 'payment', 'usb', 'serial', 'hid', 'midi', 'accelerometer', 'gyroscope'];
const PERMISSIONS = [
  ...FOR_CALLS_AND_SCANS.map((feature) => `${feature}=(self)`),
  ...NEVER_USED.map((feature) => `${feature}=()`),
].join(', ');

const NOTHING_ALLOWED = "default-src 'none'; frame-ancestors 'none'";

/** Allows each `<style>` of a page that the portal wrote, and no other. Browsers read CRLF as LF before they hash. */
function styleHashes(styles: readonly string[]): string[] {
  return styles.map(
    (text) => `'sha256-${createHash('sha256').update(text.replaceAll('\r\n', '\n')).digest('base64')}'`,
  );
}

/** For a page that has one `<style>` and no script. */
export function plainPagePolicy(styles: string): string {
  return `${NOTHING_ALLOWED}; style-src ${styleHashes([styles])}; img-src 'self'; base-uri 'none'; form-action 'self'`;
}

function isHttps({ settings }: Dependencies): boolean {
  return settings.publicUrl?.startsWith('https:') ?? false;
}

/** What every reply carries, refusals included. A page or a download then puts its own policy in place of this. */
export function registerReplyHeaders(app: FastifyInstance, deps: Dependencies): void {
  const headers = {
    'x-content-type-options': 'nosniff',
    'content-security-policy': NOTHING_ALLOWED,
    // Subdomains are left out, since they may be the firm's other sites.
    ...(isHttps(deps) && { 'strict-transport-security': 'max-age=31536000' }),
  };
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}

/** `pageStyles` are the `<style>` elements in the app's own page. */
export async function registerPageHeaders(
  app: FastifyInstance,
  deps: Dependencies,
  pageStyles: readonly string[],
): Promise<void> {
  await app.register(helmet, {
    strictTransportSecurity: false,
    xFrameOptions: { action: 'deny' },
    // Under no-referrer a browser may send “Origin: null” to the portal itself.
    referrerPolicy: { policy: 'same-origin' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        // The PDF viewer and the HEIC converter compile WebAssembly, and run in workers.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        manifestSrc: ["'self'"],
        // React Native for Web adds an empty `<style>`, and fills it through the CSS object model.
        styleSrc: styleHashes(['', ...pageStyles]),
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'"],
        connectSrc: ["'self'", () => deps.url.replace(/^http/, 'ws')],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        ...(isHttps(deps) && { upgradeInsecureRequests: [] }),
      },
    },
  });
  app.addHook('onRequest', (_request, reply, done) => {
    // Helmet writes to the raw reply, which a header set on Fastify's would override.
    reply.header('content-security-policy', reply.raw.getHeader('content-security-policy'));
    reply.header('permissions-policy', PERMISSIONS);
    done();
  });
}
