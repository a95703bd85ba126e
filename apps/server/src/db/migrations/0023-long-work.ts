/** Deleting a person or an entity looks in every column that may name one. These had no index to look in. */
const NAMING_COLUMNS = [
  ['documents', 'ownerId'],
  ['idRounds', 'reviewedBy'],
  ['letters', 'sentById'],
  ['letterSigners', 'userId'],
  ['paymentAttempts', 'userId'],
  ['paymentAttempts', 'entityId'],
  ['bookings', 'entityId'],
  ['formerClients', 'entityId'],
  ['requests', 'sentById'],
  ['requestItems', 'sentById'],
  ['threadPosts', 'authorId'],
  ['inboxItems', 'fromId'],
];

export function longWork(): string[] {
  return [
    ...NAMING_COLUMNS.map(
      ([table, column]) =>
        `create index "${table}_${column}" on "${table}" ("${column}") where "${column}" is not null`,
    ),
    'create index "messagesByAge" on messages ("createdAt")',
    `create index "staffByFirm" on users ("firmId") where role <> 'client'`,
  ];
}
