import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { PushFailureStatus, PushMessage, PushReceiptStatus, PushSender, PushTicket } from '../pushSender';

const MESSAGES_PER_REQUEST = 100;
const RECEIPTS_PER_REQUEST = 1000;
const MAX_ATTEMPTS = 3;
const DEFAULT_RETRY_DELAY_MS = 1000;
const DEFAULT_TIMEOUT_MS = 5000;
const STATUS_TOO_MANY_REQUESTS = 429;

const failureSchema = z.object({
  status: z.literal('error'),
  details: z.object({ error: z.string().optional() }).nullish(),
});
const ticketsSchema = z.object({
  data: z.array(z.union([z.object({ status: z.literal('ok'), id: z.string() }), failureSchema])),
});
const receiptsSchema = z.object({
  data: z.record(z.string(), z.union([z.object({ status: z.literal('ok') }), failureSchema])),
});

export interface ExpoPushSenderOptions {
  origin: string;
  /** Needed when the Expo project has enhanced push security. */
  accessToken?: string;
  /** The delay before the first retry; it doubles for each further one. */
  retryDelayMs?: number;
  /** Limits one request. */
  timeoutMs?: number;
  logger: Logger;
}

function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  const batchCount = Math.ceil(items.length / batchSize);
  return Array.from({ length: batchCount }, (_, index) => items.slice(index * batchSize, (index + 1) * batchSize));
}

/** Creates a client of Expo's push service. It logs error codes only: the service's messages quote device tokens. */
export function createExpoPushSender(options: ExpoPushSenderOptions): PushSender {
  const { origin, accessToken, retryDelayMs = DEFAULT_RETRY_DELAY_MS, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const { logger } = options;
  const headers = {
    'content-type': 'application/json',
    ...(accessToken && { authorization: `Bearer ${accessToken}` }),
  };

  /** Resolves to null for a refusal that a retry cannot change. */
  async function postJson(method: string, body: unknown): Promise<unknown> {
    const response = await fetch(new URL(`/--/api/v2/push/${method}`, origin), {
      method: 'POST',
      headers,
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.ok) return response.json();

    await response.body?.cancel();
    if (response.status === STATUS_TOO_MANY_REQUESTS || response.status >= 500) {
      throw new Error(`The push service answered method=${method} with status=${response.status}`);
    }
    logger.error({ method, statusCode: response.status }, 'Push service refused a request');
    return null;
  }

  async function postJsonWithRetries(method: string, body: unknown): Promise<unknown> {
    for (let attempt = 1; ; attempt++) {
      try {
        return await postJson(method, body);
      } catch (error) {
        if (attempt === MAX_ATTEMPTS) throw error;
        await sleep(retryDelayMs * 2 ** (attempt - 1));
      }
    }
  }

  function classifyFailure({ details }: z.infer<typeof failureSchema>): PushFailureStatus {
    if (details?.error === 'DeviceNotRegistered') return 'tokenRejected';
    logger.warn({ errorCode: details?.error }, 'Push message failed');
    return 'failed';
  }

  async function sendBatch(messages: PushMessage[]): Promise<PushTicket[]> {
    // iOS replaces a displayed notification by `collapseId`, and Android by `tag`.
    const taggedMessages = messages.map((message) => ({ ...message, tag: message.collapseId }));
    const answer = await postJsonWithRetries('send', taggedMessages);
    if (answer === null) return messages.map(() => ({ status: 'failed' }));

    const { data: tickets } = ticketsSchema.parse(answer);
    if (tickets.length !== messages.length) {
      throw new Error(`Received ticketCount=${tickets.length} for messageCount=${messages.length}`);
    }
    return tickets.map((ticket) =>
      ticket.status === 'ok' ? { status: 'queued', ticketId: ticket.id } : { status: classifyFailure(ticket) },
    );
  }

  return {
    async sendMessages(messages) {
      const tickets: PushTicket[] = [];
      for (const batch of splitIntoBatches(messages, MESSAGES_PER_REQUEST)) tickets.push(...(await sendBatch(batch)));
      return tickets;
    },

    async fetchReceipts(ticketIds) {
      const statuses = new Map<string, PushReceiptStatus>();
      for (const ids of splitIntoBatches(ticketIds, RECEIPTS_PER_REQUEST)) {
        const answer = await postJsonWithRetries('getReceipts', { ids });
        if (answer === null) continue;
        for (const [ticketId, receipt] of Object.entries(receiptsSchema.parse(answer).data)) {
          statuses.set(ticketId, receipt.status === 'ok' ? 'accepted' : classifyFailure(receipt));
        }
      }
      return statuses;
    },
  };
}
