import { setImmediate as nextTurn } from 'node:timers/promises';
import { LIVE_SIGNED_OUT, type LiveEvent, TOPICS } from '@portal/contract';
import { isStaff } from '@portal/domain';
import type { WebSocket } from 'ws';
import type { Database } from '../db/schema';
import { type Caller, findCaller, standingSessionIds } from './access';
import type { Clock } from './clock';
import type { Cluster } from './cluster';
import { Tickets } from './tickets';

const MAX_SOCKETS_PER_SESSION = 20;
const MAX_SOCKETS_PER_PERSON = 100;
const TRY_AGAIN_LATER = 1013;
const BATCH_SIZE = 100;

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

interface Link {
  entityId: string;
  userId: string;
}

interface Listener {
  caller: Caller;
  socket: WebSocket;
  hasAnsweredPing: boolean;
}

/** Lets requests in between batches. It does not `giveWay`, which would queue live events behind long work. */
async function inBatches<Item>(
  items: readonly Item[],
  work: (batch: Item[]) => Promise<void> | void,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) await nextTurn();
    await work(items.slice(start, start + BATCH_SIZE));
  }
}

function clientsEntityOf({ event, isStaffOnly }: Notice): string | undefined {
  return isStaffOnly ? undefined : event?.entityId;
}

/** The open sockets of this process. */
export class LiveHub {
  readonly #listeners = new Set<Listener>();
  readonly #staff = new Set<Listener>();
  readonly #byUser = new Map<string, Set<Listener>>();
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
    const own = this.#byUser.get(caller.userId) ?? new Set();
    const siblings = [...own].filter((other) => other.caller.sessionId === caller.sessionId);
    if (siblings.length >= MAX_SOCKETS_PER_SESSION || own.size >= MAX_SOCKETS_PER_PERSON) {
      socket.close(TRY_AGAIN_LATER);
      return;
    }
    const listener = { caller, socket, hasAnsweredPing: true };
    this.#listeners.add(listener);
    this.#byUser.set(caller.userId, own.add(listener));
    if (isStaff(caller.role)) this.#staff.add(listener);
    socket.on('close', () => {
      for (const group of [this.#listeners, this.#staff, own]) group.delete(listener);
      if (own.size === 0) this.#byUser.delete(caller.userId);
    });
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
    const distinct = [...new Map(notices.map((notice) => [JSON.stringify(notice), notice])).values()];
    await inBatches(distinct, async (batch) => {
      const links = await this.#linksOf(batch);
      const messages = new Map<Listener, string[]>();
      for (const notice of batch) {
        const message = notice.event && JSON.stringify(notice.event);
        for (const listener of new Set(this.#audienceOf(notice, links))) {
          const own = messages.get(listener) ?? [];
          if (message) own.push(message);
          messages.set(listener, own);
        }
      }
      await inBatches([...messages], (some) => this.#send(some));
    });
  }

  /** Only to sessions that the database says still stand. */
  async #send(messages: readonly [Listener, string[]][]): Promise<void> {
    const standing = await standingSessionIds(
      this.#db,
      messages.map(([{ caller }]) => caller.sessionId),
    );
    for (const [{ caller, socket }, own] of messages) {
      if (standing.has(caller.sessionId)) for (const message of own) socket.send(message);
      else socket.close(LIVE_SIGNED_OUT);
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
  ping(): Promise<void> {
    return inBatches([...this.#listeners], (batch) => {
      for (const listener of batch) {
        if (listener.hasAnsweredPing) listener.socket.ping();
        else listener.socket.terminate();
        listener.hasAnsweredPing = false;
      }
    });
  }

  async #linksOf(notices: readonly Notice[]): Promise<Link[]> {
    const entityIds = notices.flatMap((notice) => clientsEntityOf(notice) ?? []);
    if (entityIds.length === 0) return [];
    return this.#db
      .selectFrom('entityClients')
      .select(['entityId', 'userId'])
      .where('entityId', 'in', entityIds)
      .execute();
  }

  *#audienceOf(notice: Notice, links: readonly Link[]): Iterable<Listener> {
    const { isForEveryone, everyoneOf, staffOf, userIds = [] } = notice;
    if (isForEveryone || everyoneOf) {
      for (const listener of this.#listeners)
        if (isForEveryone || listener.caller.firmId === everyoneOf) yield listener;
    }
    for (const listener of this.#staff) if (listener.caller.firmId === staffOf) yield listener;
    const linked = links.filter(({ entityId }) => entityId === clientsEntityOf(notice));
    for (const userId of [...userIds, ...linked.map((link) => link.userId)])
      yield* this.#byUser.get(userId) ?? [];
  }
}
