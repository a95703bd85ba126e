import { LINK_PATHS } from '@portal/contract';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../../core/errors';
import type { Settings } from '../../core/settings';

/** The files by which iOS and Android learn that the firm's app may open the links in its e-mails. */
function filesFor(app: Settings['phoneApp']): Record<string, object | null> {
  const components = [LINK_PATHS.invitation, LINK_PATHS.passwordReset, LINK_PATHS.signIn].map((path) => ({
    '/': path,
  }));
  const appIDs = app?.appleTeamId && [`${app.appleTeamId}.${app.id}`];
  const target = app?.androidFingerprints && {
    namespace: 'android_app',
    package_name: app.id,
    sha256_cert_fingerprints: app.androidFingerprints,
  };
  return {
    'apple-app-site-association': appIDs ? { applinks: { details: [{ appIDs, components }] } } : null,
    'assetlinks.json': target ? [{ relation: ['delegate_permission/common.handle_all_urls'], target }] : null,
  };
}

export function serveAppLinks(app: FastifyInstance, { phoneApp }: Settings): void {
  for (const [name, content] of Object.entries(filesFor(phoneApp))) {
    app.get(`/.well-known/${name}`, async () => content ?? Promise.reject(notFound()));
  }
}
