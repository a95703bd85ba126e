import {
  type CalendarDate,
  DEADLINE_RULES,
  type DeadlineFacts,
  type FilingFacts,
  type FormerAccounts,
  nextDeadline,
  type RegisterDueDates,
  SERVICES,
} from '@portal/domain';
import type { Row } from '../../db/schema';

type Entity = Row<'entities'>;

/** What the register said of a company when it was last imported. */
export interface RegisterReading extends FilingFacts {
  name: string;
  dueDates: RegisterDueDates;
}

export function registerReadingOf(entity: Entity): RegisterReading | null {
  return entity.registerReading === null ? null : JSON.parse(entity.registerReading);
}

export function formerAccountsOf(before: Entity): FormerAccounts {
  const madeUpTo = before.lastAccountsTo;
  return { madeUpTo, isFromRegister: registerReadingOf(before)?.lastAccountsTo === madeUpTo };
}

export function filingFactsOf(entity: Entity): FilingFacts {
  const { kind, yearEnd, incorporatedOn, lastAccountsTo, lastConfirmationOn, registerStatus } = entity;
  const isPublic = entity.isPublic === 1;
  return { kind, isPublic, yearEnd, incorporatedOn, lastAccountsTo, lastConfirmationOn, registerStatus };
}

export function deadlineFactsOf(entity: Entity): DeadlineFacts {
  const stored = entity.services.split(',');
  return {
    services: SERVICES.filter((service) => stored.includes(service)),
    tradingSince: entity.tradingSince,
    vatPeriod: entity.vatPeriod,
    vatYearEnd: entity.vatYearEnd,
    payday: entity.payday,
    payeFrequency: entity.payeFrequency,
    pensionDutiesOn: entity.pensionDutiesOn,
    lastReenrolmentOn: entity.lastReenrolmentOn,
    // Last, since V8 is many times slower at adding properties after a spread.
    ...filingFactsOf(entity),
  };
}

/** The register's due date holds whenever the facts lead to the same deadline as the register's own did. */
export function rememberedDueDates(entity: Entity, today: CalendarDate): RegisterDueDates {
  const reading = registerReadingOf(entity);
  if (!reading) return {};
  const agreed = DEADLINE_RULES.filter((rule) => {
    const theirs = nextDeadline(rule, reading, today);
    return theirs && theirs.periodEnd === nextDeadline(rule, filingFactsOf(entity), today)?.periodEnd;
  });
  return Object.fromEntries(agreed.map((rule) => [rule, reading.dueDates[rule]]));
}
