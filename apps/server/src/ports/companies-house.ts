import { calendarDate, line } from '@portal/contract';
import { isCalendarDate } from '@portal/domain';
import { z } from 'zod';
import { SECOND_MS } from '../core/clock';
import type { CompanyRegister, RegisterAnswer, RegisterEntry } from './company-register';

const TIMEOUT_MS = 10 * SECOND_MS;

const date = calendarDate.nullish().transform((given) => given ?? null);
/** The specification says integer, and the service sends "03". */
const twoDigits = z.coerce.string().transform((digits) => digits.padStart(2, '0'));

/** The parts of the companyProfile resource that are used. */
const profile = z.object({
  company_name: z.string().pipe(line('', 200)),
  type: z.string(),
  company_status: z.string().max(60).optional(),
  company_status_detail: z.string().optional(),
  date_of_creation: date,
  accounts: z
    .object({
      accounting_reference_date: z.object({ day: twoDigits, month: twoDigits }).partial().optional(),
      last_accounts: z.object({ period_end_on: date, made_up_to: date }).optional(),
      next_accounts: z.object({ due_on: date }).optional(),
    })
    .optional(),
  confirmation_statement: z.object({ last_made_up_to: date, next_due: date }).optional(),
});
type Profile = z.infer<typeof profile>;

function kindOf(type: string): Pick<RegisterEntry, 'kind' | 'isPublic'> {
  if (type === 'plc' || type === 'old-public-company') return { kind: 'limited_company', isPublic: true };
  if (type === 'ltd' || type.startsWith('private-limited'))
    return { kind: 'limited_company', isPublic: false };
  if (type === 'llp') return { kind: 'llp', isPublic: false };
  return { kind: type.endsWith('-partnership') ? 'partnership' : 'other', isPublic: false };
}

/** In the words of the register's monthly extract, so that an import and a check agree. */
function statusOf({ company_status: status = 'unknown', company_status_detail: detail }: Profile): string {
  if (status === 'active' && detail === 'active-proposal-to-strike-off')
    return 'Active - Proposal to Strike off';
  if (status === 'registered' || status === 'open') return 'Active';
  return status.replaceAll('-', ' ').replace(/^./, (first) => first.toUpperCase());
}

function toEntry(companyNumber: string, company: Profile): RegisterEntry {
  const { accounts, confirmation_statement: statement } = company;
  const { day, month } = accounts?.accounting_reference_date ?? {};
  const yearEnd = `2000-${month}-${day}`;
  return {
    ...kindOf(company.type),
    companyNumber,
    name: company.company_name,
    registerStatus: statusOf(company),
    yearEnd: isCalendarDate(yearEnd) ? yearEnd : null,
    incorporatedOn: company.date_of_creation,
    lastAccountsTo: accounts?.last_accounts?.period_end_on ?? accounts?.last_accounts?.made_up_to ?? null,
    lastConfirmationOn: statement?.last_made_up_to ?? null,
    dueDates: {
      annual_accounts: accounts?.next_accounts?.due_on ?? null,
      confirmation_statement: statement?.next_due ?? null,
    },
  };
}

async function ask(baseUrl: string, apiKey: string, companyNumber: string): Promise<RegisterAnswer> {
  const reply = await fetch(`${baseUrl}/company/${encodeURIComponent(companyNumber)}`, {
    headers: { authorization: `Basic ${btoa(`${apiKey}:`)}` },
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (reply.ok) return { entry: toEntry(companyNumber, profile.parse(await reply.json())) };
  await reply.body?.cancel();
  if (reply.status === 404) return { entry: null };
  if (reply.status === 429) return { problem: 'rate_limited' };
  return { problem: reply.status === 401 || reply.status === 403 ? 'key_refused' : 'down' };
}

/** The public data API. A reply that cannot be read counts as an outage, so it changes nothing. */
export function companiesHouse(baseUrl: string): CompanyRegister {
  return (apiKey, companyNumber) => ask(baseUrl, apiKey, companyNumber).catch(() => ({ problem: 'down' }));
}
