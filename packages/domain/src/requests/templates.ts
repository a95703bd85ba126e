import type { ObligationType } from '../obligations';
import type { AskedItem, RequestCategory } from './items';

export interface RequestChecklist {
  title: string;
  message: string;
  items: AskedItem[];
}

export interface ShippedTemplate extends RequestChecklist {
  id: string;
  obligationType: ObligationType;
}

function paper(category: RequestCategory, label: string, help: string): AskedItem {
  return { kind: 'document', label, help, category };
}

function yesOrNo(label: string, help: string): AskedItem {
  return { kind: 'yes_no', label, help, category: 'other' };
}

function question(label: string, help: string): AskedItem {
  return { kind: 'answer', label, help, category: 'other' };
}

export const SHIPPED_TEMPLATES: readonly ShippedTemplate[] = [
  {
    id: 'self-assessment',
    obligationType: 'self_assessment',
    title: 'Records for your tax return',
    message:
      'Here is what we need for your tax return. Everything is for the tax year shown, which runs from 6 April to 5 April. If something does not apply to you, just say so.',
    items: [
      paper(
        'payroll',
        'P60 or P45 from each job or pension',
        'Add your P11D too if you had benefits, such as a car or medical cover.',
      ),
      paper(
        'bank',
        'Interest from banks and savings',
        'Each bank’s yearly interest summary. Leave out ISAs.',
      ),
      paper(
        'tax_return',
        'Dividend vouchers',
        'From your own company and any other shares or funds. Leave out ISAs.',
      ),
      paper(
        'receipts',
        'Self-employed income and expenses',
        'Your records or statements for the year, with any CIS deduction statements.',
      ),
      paper(
        'receipts',
        'Rental income and costs',
        'Agent’s statements, repair bills and the mortgage interest statement for each property.',
      ),
      paper(
        'tax_return',
        'Pension contributions',
        'A statement of what you paid in yourself, outside your employer’s payroll.',
      ),
      question('Gift Aid donations', 'The total that you gave under Gift Aid in the year.'),
      yesOrNo(
        'Did you sell or give away property, shares or cryptoassets?',
        'If so, say what and when. There may be Capital Gains Tax to report.',
      ),
      yesOrNo(
        'Did you or your partner get Child Benefit?',
        'If so, say for how many children. Higher earners pay some of it back.',
      ),
      yesOrNo('Do you have a student or postgraduate loan?', 'If so, say which plan it is.'),
      yesOrNo(
        'Did you have any other income, here or abroad?',
        'Such as the State Pension, benefits, a trust or selling online.',
      ),
    ],
  },
  {
    id: 'year-end-accounts',
    obligationType: 'annual_accounts',
    title: 'Records for your year-end accounts',
    message:
      'Here is what we need to prepare the accounts. Everything is for the company’s financial year. If something does not apply, just say so.',
    items: [
      paper(
        'bank',
        'Bank and credit card statements',
        'Every business account, for the whole year, showing the balance on the last day.',
      ),
      paper('receipts', 'Sales invoices', 'Or a list of them. Mark any that were unpaid at the year end.'),
      paper('receipts', 'Bills and receipts', 'Mark any that were unpaid at the year end.'),
      paper(
        'receipts',
        'Equipment or vehicles bought or sold',
        'The invoice for each, with any finance agreement.',
      ),
      paper(
        'bank',
        'Loan and finance statements',
        'Showing the interest for the year and the balance at its end.',
      ),
      paper('payroll', 'Payroll summary for the year', 'Only if someone else runs your payroll.'),
      paper('other', 'Dividend vouchers and board minutes', 'For each dividend declared in the year.'),
      question('Stock and unfinished work at the year end', 'Its value at cost, and how you worked it out.'),
      question('Business costs that you paid personally', 'Include business mileage and working from home.'),
      yesOrNo('Did a director lend to or borrow from the company?', 'If so, give the dates and amounts.'),
      yesOrNo(
        'Has anything important happened since the year end?',
        'Such as a lost customer, a dispute or a debt that will not be paid.',
      ),
    ],
  },
  {
    id: 'vat-quarter',
    obligationType: 'vat',
    title: 'Records for your VAT return',
    message: 'Here is what we need for this quarter’s VAT return. If something does not apply, just say so.',
    items: [
      paper(
        'receipts',
        'Sales invoices and credit notes',
        'All that are dated in the quarter, or your till or online sales reports.',
      ),
      paper(
        'receipts',
        'Purchase invoices and receipts',
        'We need the VAT invoice to reclaim the VAT. A card slip is not enough.',
      ),
      paper('bank', 'Bank and credit card statements', 'Every business account, for all three months.'),
      paper(
        'tax_return',
        'Import VAT statements',
        'Postponed import VAT statements or C79 certificates, if you imported goods.',
      ),
      yesOrNo(
        'Did you buy from or sell to anyone outside the UK?',
        'Include software and advertising bought from abroad.',
      ),
      yesOrNo(
        'Did you buy or sell a vehicle or costly equipment?',
        'If so, say what it was, and include the invoice above.',
      ),
      yesOrNo(
        'Is any sales invoice more than six months overdue?',
        'We may be able to reclaim the VAT on it.',
      ),
    ],
  },
];
