import { sql } from 'kysely';
import type { PushMessage, PushTicket } from '../../adapters/pushSender';
import type { Database } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import { DAY_MS } from '../../services/durations';

const RECEIPT_DELAY_MS = 15 * 60 * 1000;
const RECEIPT_LIFETIME_MS = DAY_MS;
const TICKET_BATCH_SIZE = 1000;

async function deleteDeviceTokens(db: Database, tokens: string[]): Promise<void> {
  if (tokens.length > 0) await db.deleteFrom('deviceToken').where('token', 'in', tokens).execute();
}

/** Deletes the rejected tokens, and stores the queued tickets for `checkPushReceipts`. */
export async function recordPushTickets(
  db: Database,
  messages: PushMessage[],
  tickets: PushTicket[],
  now: Date,
): Promise<void> {
  const tokens = messages.map((message) => message.to);
  const rejectedTokens = tokens.filter((_, index) => tickets[index]?.status === 'tokenRejected');
  await deleteDeviceTokens(db, rejectedTokens);

  const ticketIds = tickets.map((ticket) => (ticket.status === 'queued' ? ticket.ticketId : null));
  // The join leaves out a token that was deleted during the request.
  await sql`
    insert into "pushTicket" (id, token, "createdAt")
    select id, token, ${now} from unnest(${ticketIds}::text[], ${tokens}::text[]) as ticket (id, token)
    join "deviceToken" using (token) where id is not null
  `.execute(db);
}

async function settleTickets(
  { db, pushSender }: ApiDependencies,
  tickets: { id: string; token: string }[],
): Promise<void> {
  const statuses = await pushSender.fetchReceipts(tickets.map((ticket) => ticket.id));
  const rejectedTokens = tickets.filter(({ id }) => statuses.get(id) === 'tokenRejected').map(({ token }) => token);
  await deleteDeviceTokens(db, rejectedTokens);
  await db
    .deleteFrom('pushTicket')
    .where('id', '=', sql<string>`any(${[...statuses.keys()]}::text[])`)
    .execute();
}

/** Reads the receipts that are due and deletes the rejected tokens. A ticket without a receipt stays until it expires. */
export async function checkPushReceipts(dependencies: ApiDependencies): Promise<void> {
  const { db, clock } = dependencies;
  const nowMs = clock.getCurrentTime().getTime();
  await db
    .deleteFrom('pushTicket')
    .where('createdAt', '<', new Date(nowMs - RECEIPT_LIFETIME_MS))
    .execute();

  let previousTicketId = '';
  for (;;) {
    const tickets = await db
      .selectFrom('pushTicket')
      .select(['id', 'token'])
      .where('createdAt', '<=', new Date(nowMs - RECEIPT_DELAY_MS))
      .where('id', '>', previousTicketId)
      .orderBy('id')
      .limit(TICKET_BATCH_SIZE)
      .execute();
    const lastTicket = tickets.at(-1);
    if (!lastTicket) return;
    await settleTickets(dependencies, tickets);
    previousTicketId = lastTicket.id;
  }
}
