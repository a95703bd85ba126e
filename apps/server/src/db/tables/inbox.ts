export type InboxTables = Record<never, never>;
