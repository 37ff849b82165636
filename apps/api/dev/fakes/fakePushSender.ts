import { randomUUID } from 'node:crypto';
import type { PushMessage, PushReceiptStatus, PushSender } from '../../src/adapters/pushSender';

export interface FakePushSender extends PushSender {
  /** Oldest first. */
  sentMessages: PushMessage[];
  /** Rejected in tickets, and in the receipts of messages that were sent earlier. */
  rejectedTokens: Set<string>;
  /** While true, both methods reject. */
  isFailing: boolean;
}

export function createFakePushSender(): FakePushSender {
  const tokensByTicketId = new Map<string, string>();
  const sender: FakePushSender = {
    sentMessages: [],
    rejectedTokens: new Set(),
    isFailing: false,

    async sendMessages(messages) {
      if (sender.isFailing) throw new Error('sendMessages failed because isFailing=true');
      return messages.map((message) => {
        if (sender.rejectedTokens.has(message.to)) return { status: 'tokenRejected' };
        const ticketId = randomUUID();
        tokensByTicketId.set(ticketId, message.to);
        sender.sentMessages.push(message);
        return { status: 'queued', ticketId };
      });
    },

    async fetchReceipts(ticketIds) {
      if (sender.isFailing) throw new Error('fetchReceipts failed because isFailing=true');
      const statuses = new Map<string, PushReceiptStatus>();
      for (const ticketId of ticketIds) {
        const token = tokensByTicketId.get(ticketId);
        if (token) statuses.set(ticketId, sender.rejectedTokens.has(token) ? 'tokenRejected' : 'accepted');
      }
      return statuses;
    },
  };
  return sender;
}
