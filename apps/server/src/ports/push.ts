export interface Push {
  token: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

/** `gone` means that the token will never work again, and `busy` that it is worth trying later. */
export type PushRefusal = { status: 'gone' | 'busy' | 'refused'; reason: string };

/** Each call rejects if the service cannot be reached, or turns the whole request away. */
export interface Pusher {
  send(push: Push): Promise<{ status: 'ok'; ticketId: string } | PushRefusal>;
  /** By ticket, for at most RECEIPTS_AT_ONCE. One that is not ready is left out. */
  receipts(ticketIds: string[]): Promise<Map<string, { status: 'ok' } | PushRefusal>>;
}

export const RECEIPTS_AT_ONCE = 300;
