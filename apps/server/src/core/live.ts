import { LIVE_SIGNED_OUT, type LiveEvent, TOPICS } from '@portal/contract';
import { isStaff } from '@portal/domain';
import type { WebSocket } from 'ws';
import type { Database } from '../db/schema';
import { type Caller, findCaller } from './access';
import type { Clock } from './clock';
import type { Cluster } from './cluster';
import { Tickets } from './tickets';

const MAX_SOCKETS_PER_SESSION = 20;
const MAX_SOCKETS_PER_PERSON = 100;
const TRY_AGAIN_LATER = 1013;

/** What a transaction tells open sockets. With an `entityId`, the entity's clients hear it too. */
export interface Notice {
  /** Null only has the audience's sessions checked, which closes the sockets of those that ended. */
  event: LiveEvent | null;
  /** Every member of staff of this firm hears it. */
  staffOf?: string;
  /** Every client and member of staff of this firm hears it. */
  everyoneOf?: string;
  userIds?: readonly string[];
  isForEveryone?: boolean;
  /** Keeps it from the entity's clients. */
  isStaffOnly?: boolean;
}

interface Listener {
  caller: Caller;
  socket: WebSocket;
  hasAnsweredPing: boolean;
}

/** The open sockets of this process. */
export class LiveHub {
  readonly #listeners = new Set<Listener>();
  readonly #db: Database;
  readonly #tickets: Tickets<string>;
  #outsideWrites: number | undefined;
  #hasMissedChanges = false;

  constructor(deps: { db: Database; clock: Clock; cluster: Cluster }) {
    this.#db = deps.db;
    this.#tickets = new Tickets(deps, 'live tickets');
  }

  issueTicket({ sessionId }: Caller): Promise<string> {
    return this.#tickets.issue(sessionId);
  }

  async redeemTicket(ticket: string): Promise<Caller | undefined> {
    const sessionId = await this.#tickets.redeem(ticket);
    return sessionId ? findCaller(this.#db, sessionId) : undefined;
  }

  add(caller: Caller, socket: WebSocket): void {
    const own = [...this.#listeners].filter((other) => other.caller.userId === caller.userId);
    const siblings = own.filter((other) => other.caller.sessionId === caller.sessionId);
    if (siblings.length >= MAX_SOCKETS_PER_SESSION || own.length >= MAX_SOCKETS_PER_PERSON) {
      socket.close(TRY_AGAIN_LATER);
      return;
    }
    const listener = { caller, socket, hasAnsweredPing: true };
    this.#listeners.add(listener);
    socket.on('close', () => this.#listeners.delete(listener));
    socket.on('pong', () => {
      listener.hasAnsweredPing = true;
    });
  }

  async deliver(notices: readonly Notice[]): Promise<void> {
    try {
      await this.#deliver(notices);
    } catch (error) {
      this.noteMissedChanges();
      throw error;
    }
  }

  noteMissedChanges(): void {
    this.#hasMissedChanges = true;
  }

  async #deliver(notices: readonly Notice[]): Promise<void> {
    if (this.#listeners.size === 0) return;
    const distinct = new Map(notices.map((notice) => [JSON.stringify(notice), notice]));
    for (const notice of distinct.values()) {
      const mayHear = await this.#audienceOf(notice);
      for (const listener of [...this.#listeners].filter(({ caller }) => mayHear(caller))) {
        const caller = await findCaller(this.#db, listener.caller.sessionId);
        if (!caller) {
          listener.socket.close(LIVE_SIGNED_OUT);
          continue;
        }
        listener.caller = caller;
        if (notice.event && mayHear(caller)) listener.socket.send(JSON.stringify(notice.event));
      }
    }
  }

  /** After a command such as `portal import` has written, or the database was away, everyone is told to look again. */
  async relayMissedChanges(): Promise<void> {
    const { outsideWrites } = await this.#db
      .selectFrom('installation')
      .select('outsideWrites')
      .executeTakeFirstOrThrow();
    const hasChanged = this.#hasMissedChanges || outsideWrites !== (this.#outsideWrites ?? outsideWrites);
    this.#outsideWrites = outsideWrites;
    this.#hasMissedChanges = false;
    if (hasChanged) await this.deliver(TOPICS.map((topic) => ({ event: { topic }, isForEveryone: true })));
  }

  /** Keeps proxies from closing quiet sockets, and drops those that did not answer last time. */
  ping(): void {
    for (const listener of this.#listeners) {
      if (listener.hasAnsweredPing) listener.socket.ping();
      else listener.socket.terminate();
      listener.hasAnsweredPing = false;
    }
  }

  async #audienceOf(notice: Notice): Promise<(caller: Caller) => boolean> {
    const entityId = !notice.isStaffOnly && notice.event?.entityId;
    const links = entityId
      ? await this.#db.selectFrom('entityClients').select('userId').where('entityId', '=', entityId).execute()
      : [];
    const userIds = new Set([...(notice.userIds ?? []), ...links.map((link) => link.userId)]);
    return ({ userId, firmId, role }) =>
      notice.isForEveryone ||
      firmId === notice.everyoneOf ||
      userIds.has(userId) ||
      (isStaff(role) && firmId === notice.staffOf);
  }
}
