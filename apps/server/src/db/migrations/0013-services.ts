import type { Engine } from '../schema';

export function services(engine: Engine): string[] {
  const text = engine === 'postgres' ? 'text collate "C"' : 'text';
  const columns = [
    `"sealedAccountsOfficeReference" ${text}`,
    `services ${text} not null default ''`,
    `"tradingSince" ${text}`,
    `"vatPeriod" ${text}`,
    `"vatYearEnd" ${text}`,
    'payday integer',
    `"payeFrequency" ${text} not null default 'monthly'`,
    `"pensionDutiesOn" ${text}`,
    `"lastReenrolmentOn" ${text}`,
    `"rollsOn" ${text}`,
  ];
  return [
    ...columns.map((column) => `alter table entities add column ${column}`),
    'create index "entitiesByRollDate" on entities ("rollsOn") where "rollsOn" is not null',
    'create index "lettersByObligation" on letters ("obligationId") where "obligationId" is not null',
  ];
}
