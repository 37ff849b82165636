import { LIMITS } from '@carspotting/domain/limits';
import { REPORT_REASONS_BY_TARGET_TYPE, reportTextSchema } from '@carspotting/domain/reports';
import formBodyPlugin from '@fastify/formbody';
import { z } from 'zod';
import { runTransaction, type Database } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { ApiError } from '../../http/errors';
import { idSchema } from '../../http/schemas';
import { HOUR_MS } from '../../services/durations';
import { calculateKeyedHash } from '../../services/keyedHash';
import { consumeRateLimit, type RateLimit } from '../../services/rateLimit';
import { createReport, type NewReport } from '../../services/reports/createReport';
import type { SpotSummary } from '../../services/spots/spotSchemas';
import { fetchSpotSummariesById } from '../../services/spots/spotSummaries';
import type { Viewer } from '../../services/viewer';
import { sendNotAvailablePage } from '../../services/webPages/notAvailablePage';
import { sendWebPage } from '../../services/webPages/webPage';
import { buildReportFormPage, buildReportSentPage } from './reportPages';

interface ReportRoute {
  Params: { spotId: string };
}

/** Accepts any body, so that the form can be shown again with its input. Browsers send line breaks as CRLF. */
const formInputSchema = z
  .object({ reason: z.string().catch(''), text: z.string().catch('') })
  .catch({ reason: '', text: '' })
  .transform(({ reason, text }) => ({ reason, text: text.replaceAll('\r\n', '\n') }));

const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS_BY_TARGET_TYPE.spot, 'Choose a reason.'),
  text: reportTextSchema,
});

async function findPublicSpot(db: Database, viewer: Viewer, spotIdInput: string): Promise<SpotSummary | undefined> {
  const spotId = idSchema.safeParse(spotIdInput).data;
  return spotId ? (await fetchSpotSummariesById(db, viewer, [spotId], 'featured')).get(spotId) : undefined;
}

function buildClientLimit(dependencies: ApiDependencies, clientIp: string): RateLimit {
  return {
    key: `webReport:${calculateKeyedHash(dependencies, ['webReport', clientIp])}`,
    maxCount: LIMITS.webReportsPerHour,
    windowMs: HOUR_MS,
    message: `You can send up to ${LIMITS.webReportsPerHour} reports an hour. Try again later.`,
  };
}

function submitReport(dependencies: ApiDependencies, clientIp: string, report: NewReport): Promise<void> {
  const now = dependencies.clock.getCurrentTime();
  return runTransaction(dependencies.db, async (transaction) => {
    await consumeRateLimit(transaction, buildClientLimit(dependencies, clientIp), now);
    await createReport(transaction, report, now);
  });
}

function registerWebReportRoutes(server: ApiServer, dependencies: ApiDependencies): void {
  const routeOptions = { config: { access: 'public' }, schema: { hide: true } } as const;
  server.register(formBodyPlugin);

  server.get<ReportRoute>('/spots/:spotId/report', routeOptions, async (request, reply) => {
    const spot = await findPublicSpot(dependencies.db, request, request.params.spotId);
    return spot ? sendWebPage(reply, buildReportFormPage(spot)) : sendNotAvailablePage(reply, 'spot', '');
  });

  server.post<ReportRoute>('/spots/:spotId/report', routeOptions, async (request, reply) => {
    const spot = await findPublicSpot(dependencies.db, request, request.params.spotId);
    if (!spot) return sendNotAvailablePage(reply, 'spot', '');

    const input = formInputSchema.parse(request.body);
    const form = reportFormSchema.safeParse(input);
    if (!form.success) {
      const { reason, text } = z.flattenError(form.error).fieldErrors;
      const errors = { reason: reason?.[0], text: text?.[0] };
      return sendWebPage(reply, buildReportFormPage(spot, { ...input, errors }), 400);
    }

    try {
      await submitReport(dependencies, request.ip, {
        ...form.data,
        reporterId: null,
        targetType: 'spot',
        targetId: spot.id,
      });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.statusCode === 404) return sendNotAvailablePage(reply, 'spot', '');
      const errors = { form: error.message };
      return sendWebPage(reply, buildReportFormPage(spot, { ...input, errors }), error.statusCode);
    }
    // The redirect keeps a reload from sending the report again.
    return reply.redirect(`/spots/${spot.id}/report/sent`, 303);
  });

  server.get<ReportRoute>('/spots/:spotId/report/sent', routeOptions, (request, reply) => {
    const spotId = idSchema.safeParse(request.params.spotId).data;
    return spotId ? sendWebPage(reply, buildReportSentPage(spotId)) : sendNotAvailablePage(reply, 'spot', '');
  });
}

export const webReportsFeature: ApiFeature = { registerRoutes: registerWebReportRoutes };
