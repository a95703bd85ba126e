export function lateApprovals(): string[] {
  return [
    'alter table letters add column "wasSentAfterDone" integer not null default 0',
    `update letters set "wasSentAfterDone" = 1 where exists (
      select 1 from obligations
      where id = letters."obligationId" and "doneOn" is not null and "updatedAt" < letters."sentAt")`,
  ];
}
