import type { BUSINESS_KINDS, CalendarDate, DeadlineRule, FilingFacts } from '@portal/domain';

/** What the register says of one company. */
export interface Company extends FilingFacts {
  name: string;
  kind: (typeof BUSINESS_KINDS)[number];
  companyNumber: string;
  registerStatus: string;
  dueDates: Record<DeadlineRule, CalendarDate | null>;
}

/** From one of the register's categories. */
export function kindOf(category: string): Pick<Company, 'kind' | 'isPublic'> {
  if (/^(public limited|old public|plc$)/i.test(category)) return { kind: 'limited_company', isPublic: true };
  if (/^(private limited|private,? limited by|priv ltd|pri\/|community interest|ltd$|cic$)/i.test(category)) {
    return { kind: 'limited_company', isPublic: false };
  }
  if (/^(limited liability partnership|llp$)/i.test(category)) return { kind: 'llp', isPublic: false };
  return {
    kind: /^(limited|scottish) partnership/i.test(category) ? 'partnership' : 'other',
    isPublic: false,
  };
}
