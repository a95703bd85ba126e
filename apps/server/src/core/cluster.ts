import type { Database } from '../db/schema';
import type { Clock } from './clock';
import { recentlyUsed } from './recently-used';

export interface Expiring {
  expiresAtMs: number;
}

/** Short-lived JSON values that every server sees. It works inside a transaction, and is not rolled back with it. */
export interface SharedMap<Value extends Expiring> {
  get(key: string): Promise<Value | undefined>;
  /** Replaces the value with what `next` returns, with no other change between. If it throws, so does this. */
  change(key: string, next: (value: Value | undefined) => Value | undefined): Promise<void>;
}

export interface Channel<Message> {
  /** Reaches the other servers, in order and at any size. With a transaction, it goes if and when that commits. */
  tell(message: Message, transaction?: Database): Promise<void>;
  listen(hear: (message: Message) => void): void;
}

/** The servers that share one database. */
export interface Cluster {
  /** Whether another server was running when this one started. */
  hadOthers: boolean;
  /** Ask for each name once, and keep the map. */
  map<Value extends Expiring>(name: string): SharedMap<Value>;
  channel<Message>(name: string): Channel<Message>;
  /** Called on getting the database back, since whatever was told meanwhile has been missed. */
  onReturn(catchUp: () => void): void;
  /** How often that has happened. A database may come back without its latest commits, so keep nothing from before. */
  readonly returnCount: number;
  /** Does nothing while another server is doing the work of this name. A server that dies lets go at once. */
  exclusively(name: string, work: () => Promise<void>): Promise<void>;
  leave(): Promise<void>;
}

export function unlessExpired<Value extends Expiring>(
  clock: Clock,
  value: Value | undefined,
): Value | undefined {
  return value && value.expiresAtMs > clock.now().getTime() ? value : undefined;
}

function memoryMap<Value extends Expiring>(clock: Clock): SharedMap<Value> {
  const values = recentlyUsed<Value>(50_000);
  return {
    get: async (key) => unlessExpired(clock, values.get(key)),
    change: async (key, next) => void values.set(key, next(unlessExpired(clock, values.get(key)))),
  };
}

const SILENT: Channel<unknown> = { tell: async () => {}, listen() {} };

/** A command, or the one server that SQLite allows. */
export function clusterOfOne(clock: Clock): Cluster {
  return {
    hadOthers: false,
    map: () => memoryMap(clock),
    channel: <Message>() => SILENT as Channel<Message>,
    onReturn() {},
    returnCount: 0,
    exclusively: (_name, work) => work(),
    leave: async () => {},
  };
}
