export interface PushMessage {
  /** A device token. */
  to: string;
  title: string;
  body: string;
  data: { type: string; refId: string };
  /** A message replaces an earlier one with the same value on the phone. At most 64 bytes. */
  collapseId: string;
  /** The number on the app's icon, on iOS. */
  badge: number;
}

/** `tokenRejected` means that the device token is no longer valid. `failed` says nothing about the token. */
export type PushFailureStatus = 'tokenRejected' | 'failed';

/** The push service's immediate answer to one message. */
export type PushTicket = { status: 'queued'; ticketId: string } | { status: PushFailureStatus };

/** Whether Apple or Google took a queued message. */
export type PushReceiptStatus = 'accepted' | PushFailureStatus;

/** Both methods reject only when a later attempt can succeed. */
export interface PushSender {
  /** Resolves to one ticket for each message, in order. */
  sendMessages(messages: PushMessage[]): Promise<PushTicket[]>;
  /** Resolves to statuses by ticket id, without the tickets that have no receipt yet. */
  fetchReceipts(ticketIds: string[]): Promise<Map<string, PushReceiptStatus>>;
}
