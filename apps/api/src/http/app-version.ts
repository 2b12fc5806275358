import { appVersion, appVersionHeader } from '@mohur/contract';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { Refusal } from '../support/refusal';

const versionOrder = new Intl.Collator('en', { numeric: true });

/** A caller that names no version isn't the phone app, and is let in. */
export function refuseOutdatedApps(app: FastifyInstance, context: Context) {
  app.addHook('onRequest', async (request) => {
    const minimumVersion = context.minimumAppVersion;
    if (!minimumVersion) return;
    const version = appVersion.safeParse(request.headers[appVersionHeader]).data;
    if (version && versionOrder.compare(version, minimumVersion) < 0) {
      throw new Refusal('update_needed', { details: { minimumVersion } });
    }
  });
}
