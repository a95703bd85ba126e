import {
  formatPence,
  hundredthsOf,
  MAX_PENCE,
  type Parsed,
  type Pence,
  parseHundredths,
  pence,
  sumPence,
} from '../money';

/** Named by their percentages, so that an old invoice keeps its meaning when the law changes. */
export const VAT_RATES = ['20', '5', '0', 'exempt', 'outside'] as const;
export type VatRate = (typeof VAT_RATES)[number];

export const VAT_RATE_LABELS: Record<VatRate, string> = {
  '20': '20%',
  '5': '5%',
  '0': '0%',
  exempt: 'Exempt',
  outside: 'Outside VAT',
};

const VAT_PERCENTS: Record<VatRate, number> = { '20': 20, '5': 5, '0': 0, exempt: 0, outside: 0 };

export const MAX_INVOICE_LINES = 200;
export const MAX_QUANTITY = 10_000;

export interface DraftLine {
  desc: string;
  /** With two decimal places at most. */
  quantity: number;
  /** Before VAT. Below zero for a discount. */
  unitPricePence: Pence;
  /** Null when the firm is not VAT registered. */
  vatRate: VatRate | null;
}

export interface InvoiceLine extends DraftLine {
  /** Before VAT. */
  amountPence: Pence;
}

/** All the lines at one rate. */
export interface VatBand {
  vatRate: VatRate | null;
  netPence: Pence;
  vatPence: Pence;
}

/** The figures of an invoice or a credit note. */
export interface PricedLines {
  lines: InvoiceLine[];
  vatBands: VatBand[];
  netPence: Pence;
  vatPence: Pence;
  totalPence: Pence;
}

export function quantityProblem(quantity: number): string | null {
  if (!(quantity > 0)) return 'Enter a quantity above zero.';
  if (quantity > MAX_QUANTITY) return 'Enter a quantity of 10,000 or less.';
  return Math.round(quantity * 100) / 100 === quantity ? null : 'Use no more than two decimal places.';
}

export function parseQuantity(text: string): Parsed<number> {
  const hundredths = parseHundredths(text.normalize('NFKC').trim(), 'Enter a quantity, such as 1 or 2.5.');
  if (hundredths.value === undefined) return hundredths;
  const value = hundredths.value / 100;
  const problem = quantityProblem(value);
  return problem ? { problem } : { value };
}

export function vatOn(netPence: Pence, vatRate: VatRate | null): Pence {
  return hundredthsOf(netPence, vatRate ? VAT_PERCENTS[vatRate] : 0);
}

export function totalsOf(vatBands: VatBand[]): Omit<PricedLines, 'lines'> {
  const netPence = sumPence(vatBands.map((band) => band.netPence));
  const vatPence = sumPence(vatBands.map((band) => band.vatPence));
  return { vatBands, netPence, vatPence, totalPence: pence(netPence + vatPence) };
}

/** VAT is worked on each rate's total, since rounding it line by line drifts. */
export function priceLines(drafts: readonly DraftLine[], isVatRegistered: boolean): PricedLines {
  const lines = drafts.map(({ desc, quantity, unitPricePence, vatRate }) => ({
    desc,
    quantity,
    unitPricePence,
    vatRate: isVatRegistered ? (vatRate ?? '20') : null,
    amountPence: hundredthsOf(unitPricePence, Math.round(quantity * 100)),
  }));
  const vatBands = [...VAT_RATES, null].flatMap((vatRate) => {
    const amounts = lines.filter((line) => line.vatRate === vatRate).map((line) => line.amountPence);
    const netPence = sumPence(amounts);
    return amounts.length > 0 ? [{ vatRate, netPence, vatPence: vatOn(netPence, vatRate) }] : [];
  });
  return { lines, ...totalsOf(vatBands) };
}

/** Why these figures cannot be issued, or null if they can. */
export function pricingProblem({ vatBands, totalPence }: PricedLines): string | null {
  if (totalPence <= 0) return 'The total must be more than £0.00.';
  if (totalPence > MAX_PENCE) return `The total must be ${formatPence(MAX_PENCE)} or less.`;
  if (vatBands.some((band) => band.netPence < 0)) {
    return 'A discount cannot be more than the other lines at its VAT rate.';
  }
  return null;
}
