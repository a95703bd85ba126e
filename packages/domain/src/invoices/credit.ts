import { formatPence, type Parsed, pence, sumPence } from '../money';
import {
  type DraftLine,
  type PricedLines,
  priceLines,
  pricingProblem,
  totalsOf,
  VAT_RATE_LABELS,
  type VatBand,
  type VatRate,
  vatOn,
} from './lines';

/** An invoice, with the credit notes that it has had so far. */
export interface Creditable extends Pick<PricedLines, 'lines' | 'vatBands'> {
  number: string;
  creditNotes: readonly Pick<PricedLines, 'vatBands'>[];
}

function bandAt(vatRate: VatRate | null, papers: Creditable['creditNotes']): VatBand {
  const bands = papers.flatMap((paper) => paper.vatBands).filter((band) => band.vatRate === vatRate);
  return {
    vatRate,
    netPence: sumPence(bands.map((band) => band.netPence)),
    vatPence: sumPence(bands.map((band) => band.vatPence)),
  };
}

function netLeftAt(vatRate: VatRate | null, invoice: Creditable): number {
  return bandAt(vatRate, [invoice]).netPence - bandAt(vatRate, invoice.creditNotes).netPence;
}

/** The lines that credit all that is left: the invoice's own, or after a part credit one for each rate. */
export function linesLeftToCredit(invoice: Creditable): DraftLine[] {
  if (invoice.creditNotes.length === 0) return invoice.lines.map(({ amountPence: _, ...line }) => line);
  return invoice.vatBands
    .map(({ vatRate }) => ({
      desc: `The rest of invoice ${invoice.number}`,
      quantity: 1,
      unitPricePence: pence(netLeftAt(vatRate, invoice)),
      vatRate,
    }))
    .filter((line) => line.unitPricePence > 0);
}

function excessProblem({ vatRate, netPence }: VatBand, invoice: Creditable): string | null {
  const left = pence(netLeftAt(vatRate, invoice));
  if (netPence <= left) return null;
  if (!vatRate) return `Only ${formatPence(left)} is left to credit.`;
  const rate = `the VAT rate “${VAT_RATE_LABELS[vatRate]}”`;
  return left === 0
    ? `Nothing is left to credit at ${rate}.`
    : `Only ${formatPence(left)} before VAT is left to credit at ${rate}.`;
}

/**
 * A credit note's VAT is that on everything credited so far, less what earlier notes gave back.
 * However an invoice is credited piece by piece, the pieces then add up to exactly its own VAT.
 */
export function priceCredit(invoice: Creditable, drafts: readonly DraftLine[]): Parsed<PricedLines> {
  const hasVat = invoice.vatBands.some((band) => band.vatRate !== null);
  const alone = priceLines(drafts, hasVat);
  const problem =
    pricingProblem(alone) ?? alone.vatBands.map((band) => excessProblem(band, invoice)).find(Boolean);
  if (problem) return { problem };

  const vatBands = alone.vatBands.map(({ vatRate, netPence }) => {
    const earlier = bandAt(vatRate, invoice.creditNotes);
    const vatSoFar = vatOn(pence(earlier.netPence + netPence), vatRate);
    return { vatRate, netPence, vatPence: pence(vatSoFar - earlier.vatPence) };
  });
  return { value: { lines: alone.lines, ...totalsOf(vatBands) } };
}
