import type { RegisterCompany, RegisterProblem } from '@portal/contract';
import type { CalendarDate, DeadlineRule } from '@portal/domain';

export interface RegisterEntry extends RegisterCompany {
  dueDates: Record<DeadlineRule, CalendarDate | null>;
}

/** With no problem, a null entry means that there is no such company. */
export type RegisterAnswer =
  { entry: RegisterEntry | null; problem?: undefined } | { entry?: undefined; problem: RegisterProblem };

/** Never rejects. */
export type CompanyRegister = (apiKey: string, companyNumber: string) => Promise<RegisterAnswer>;
