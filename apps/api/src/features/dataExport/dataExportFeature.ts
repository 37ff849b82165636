import { runTransaction } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { HOUR_MS } from '../../services/durations';
import { consumeRateLimit, type RateLimit } from '../../services/rateLimit';
import { listExportFiles } from './exportFiles';
import { createZipStream } from './zipStream';

const MAX_EXPORTS_PER_HOUR = 10;

function buildExportLimit(userId: string): RateLimit {
  return {
    key: `export:${userId}`,
    maxCount: MAX_EXPORTS_PER_HOUR,
    windowMs: HOUR_MS,
    message: `You can export your data ${MAX_EXPORTS_PER_HOUR} times an hour. Try again later.`,
  };
}

function registerDataExportRoutes(server: ApiServer, dependencies: ApiDependencies): void {
  const { db, clock } = dependencies;

  server.get(
    '/v1/me/export',
    { config: { access: 'session' }, exposeHeadRoute: false },
    async ({ viewerId }, reply) => {
      await runTransaction(db, (transaction) =>
        consumeRateLimit(transaction, buildExportLimit(viewerId), clock.getCurrentTime()),
      );
      const files = await listExportFiles(dependencies, viewerId);
      return reply
        .type('application/zip')
        .header('Content-Disposition', 'attachment; filename="car-spotting-export.zip"')
        .send(createZipStream(files));
    },
  );
}

export const dataExportFeature: ApiFeature = { registerRoutes: registerDataExportRoutes };
