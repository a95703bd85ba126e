import {
  dateParts,
  SERVICE_NAMES,
  SERVICES,
  type Service,
  type ServiceFacts,
  VAT_PERIOD_NAMES,
  VAT_PERIODS,
  type VatPeriod,
} from '@portal/domain';
import { type Cells, NO_VALUE, quoted } from './cells';
import { type DateOrder, monthNumber } from './written-dates';
import { parseYearEnd, readYearEnd } from './year-ends';

const WRITTEN: Record<Service, RegExp> = {
  corporation_tax: /^(corp(oration)? ?tax|ct|ct ?600)( returns?)?$/,
  vat: /^(mtd )?vat( returns?)?$/,
  payroll: /^(payroll|paye|rti|fps)$/,
  eps: /^eps$/,
  p11d: /^p11ds?$/,
  pension: /^((workplace )?pensions?|auto ?enrol+ment)$/,
  cis: /^cis( returns?)?$/,
  self_assessment: /^(self ?assessment|personal tax|partnership|sa|sa ?[18]00)( (tax )?returns?)?$/,
  payments_on_account: /^(payments? on account|poa)$/,
  mtd: /^(mtd|making tax digital)( (for )?(it|itsa|income tax))?$/,
};

/** These follow from a company's type, or have no deadline. */
const NEEDS_NO_SERVICE =
  /^((annual|year end|statutory|management) )?accounts$|^(confirmation statement|cs01|bookkeeping)$/;

const YES = /^(y|yes|true|1|x|✓|✔|weekly|fortnightly|monthly|quarterly)$/i;
const NO = /^(n|no|false|0)$/i;

/** What a row says that the firm does, and does not do. */
export interface StatedServices {
  on: Service[];
  off: Service[];
}

export function readServices(cells: Cells): StatedServices {
  const stated: StatedServices = { on: [], off: [] };
  const listed = cells
    .text('services')
    .split(/[,;|/+&]| and /i)
    .map((text) => text.trim());
  for (const text of listed.filter(Boolean)) {
    const words = text.toLowerCase().replace(/[-_]/g, ' ');
    const service = SERVICES.find(
      (name) => WRITTEN[name].test(words) || SERVICE_NAMES[name].toLowerCase() === words,
    );
    if (service) stated.on.push(service);
    else if (!NEEDS_NO_SERVICE.test(words))
      cells.warnings.push(`The service ${quoted(text)} is not known. It was left out.`);
  }
  for (const service of SERVICES) {
    if (!cells.layout.columns.has(service)) continue;
    const isOn = cells.read(
      service,
      (text) => YES.test(text) || (NO.test(text) ? false : null),
      'Write yes or no.',
    );
    stated[isOn ? 'on' : 'off'].push(service);
  }
  return stated;
}

function staggerOf(month: number): VatPeriod | undefined {
  return (['stagger_1', 'stagger_2', 'stagger_3'] as const)[month % 3];
}

/** "Quarterly" alone is known, but does not say which quarters. */
type WrittenVatPeriod = VatPeriod | 'quarterly' | 'no';

function parseVatPeriod(text: string, order: DateOrder): WrittenVatPeriod | undefined {
  const words = text.toLowerCase();
  const named = VAT_PERIODS.find((period) =>
    [period, VAT_PERIOD_NAMES[period].toLowerCase()].includes(words),
  );
  if (named) return named;
  if (/^(annual(ly| accounting)?|yearly)$/.test(words)) return 'annual';
  if (/^(quarterly|yes|y)$/.test(words)) return 'quarterly';
  if (/^(no|n|not (vat )?registered)$/.test(words)) return 'no';
  const stagger = /^(?:stagger|group|stagger group)? ?([123])(?:\.0)?$/.exec(words)?.[1];
  if (stagger) return staggerOf(Number(stagger) - 1);

  const date = parseYearEnd(text, order);
  // The first of a month starts a quarter as likely as it ends one.
  if (/\d/.test(text))
    return date && dateParts(date).day >= 28 ? staggerOf(dateParts(date).month) : undefined;
  const months = words
    .split(/[^a-z]+/)
    .map(monthNumber)
    .filter(Boolean);
  const staggers = new Set(months.map(staggerOf));
  return staggers.size === 1 && !/annual|start|from/.test(words) ? [...staggers][0] : undefined;
}

/** One period's end gives the quarters only where no other column says that returns are monthly or annual. */
function readVatPeriod(cells: Cells): WrittenVatPeriod | null {
  const said = (cells.layout.columns.get('vatPeriod') ?? []).flatMap((column) => {
    const text = cells.at(column);
    return NO_VALUE.test(text) ? [] : { column, text, period: parseVatPeriod(text, cells.order) };
  });
  const unread = said.find(({ period }) => !period);
  if (unread) {
    return cells.fault(
      'vatPeriod',
      'Write the months in which the quarters end, such as Mar/Jun/Sep/Dec, or monthly, or annual.',
      unread.column,
    );
  }
  const exact = said.filter(({ period }) => period !== 'quarterly');
  const outright = exact.filter(({ text }) => !parseYearEnd(text, cells.order));
  const [first = said[0], ...others] = outright.length > 0 ? outright : exact;
  const rival = others.find(({ period }) => period !== first?.period);
  if (rival) return cells.fault('vatPeriod', `Another column has ${quoted(rival.text)}.`, first?.column);
  return first?.period ?? null;
}

function parsePayday(text: string): number | null {
  if (/^(last( day)?|(month )?end( of( the)? month)?)$/i.test(text)) return 31;
  const day = Number(/^(\d\d?)(?:st|nd|rd|th|\.0)?$/i.exec(text)?.[1]);
  return day >= 1 && day <= 31 ? day : null;
}

/** Reads the facts that services' deadlines follow, and adds to `stated` what a VAT period says. */
export function readServiceFacts(
  cells: Cells,
  stated: StatedServices,
): Omit<ServiceFacts, 'services' | 'payeFrequency'> & Partial<Pick<ServiceFacts, 'payeFrequency'>> {
  const vat = readVatPeriod(cells);
  if (vat === 'no') stated.off.push('vat');
  else if (vat && !cells.layout.columns.has('services') && !stated.off.includes('vat')) stated.on.push('vat');
  const payeFrequency = cells.read(
    'payeFrequency',
    (text) => (['monthly', 'quarterly'] as const).find((word) => word === text.toLowerCase()),
    'Write monthly or quarterly: how often HMRC is paid.',
  );
  return {
    vatPeriod: vat === 'no' || vat === 'quarterly' ? null : vat,
    vatYearEnd: readYearEnd(cells, 'vatYearEnd'),
    payday: cells.read('payday', parsePayday, 'Write a day of the month, from 1 to 31.'),
    payeFrequency: payeFrequency ?? undefined,
    tradingSince: cells.date('tradingSince'),
    pensionDutiesOn: cells.date('pensionDutiesOn'),
    lastReenrolmentOn: cells.pastDate('lastReenrolmentOn'),
  };
}
