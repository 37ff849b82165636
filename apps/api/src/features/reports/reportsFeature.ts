import { LIMITS } from '@carspotting/domain/limits';
import { REPORT_REASONS, REPORT_TARGET_TYPES, reportTextSchema } from '@carspotting/domain/reports';
import { z } from 'zod';
import { runTransaction } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { idSchema, noContentSchema } from '../../http/schemas';
import { HOUR_MS } from '../../services/durations';
import { consumeRateLimit, type RateLimit } from '../../services/rateLimit';
import { createReport } from '../../services/reports/createReport';

const reportRouteSchema = {
  body: z.object({
    targetType: z.enum(REPORT_TARGET_TYPES),
    targetId: idSchema,
    reason: z.enum(REPORT_REASONS),
    text: reportTextSchema.nullish(),
  }),
  response: { 204: noContentSchema },
};

function buildReportLimit(reporterId: string): RateLimit {
  return {
    key: `report:${reporterId}`,
    maxCount: LIMITS.reportsPerHour,
    windowMs: HOUR_MS,
    message: `You can send up to ${LIMITS.reportsPerHour} reports an hour. Try again later.`,
  };
}

function registerReportRoutes(server: ApiServer, { db, clock }: ApiDependencies): void {
  server.post('/v1/reports', { schema: reportRouteSchema }, async ({ viewerId, body }, reply) => {
    const now = clock.getCurrentTime();
    await runTransaction(db, async (transaction) => {
      await consumeRateLimit(transaction, buildReportLimit(viewerId), now);
      await createReport(transaction, { ...body, reporterId: viewerId }, now);
    });
    return reply.code(204).send();
  });
}

export const reportsFeature: ApiFeature = { registerRoutes: registerReportRoutes };
