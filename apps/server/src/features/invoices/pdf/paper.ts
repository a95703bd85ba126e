import type { PricedLines } from '@portal/domain';

export type Labelled = readonly [label: string, value: string];

/** What an invoice or a credit note prints, in words. */
export interface Paper extends PricedLines {
  title: string;
  number: string;
  createdAt: Date;
  logo: Buffer | null;
  supplier: { name: string; address: string; vatNumber: string | null };
  customer: { name: string; address: string };
  facts: Labelled[];
  /** The first thing to read, such as "£150.00 due by 29 Jan 2027". */
  headline: { text: string; tone: 'plain' | 'done' | 'void' };
  totalLabel: string;
  /** Rows below the total. The last is the one that matters. */
  afterTotal: Labelled[];
  notes: Labelled[];
  howToPay: Labelled[];
  footer: string;
}
