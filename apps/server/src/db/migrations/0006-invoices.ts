import type { Engine } from '../schema';

function tables(text: string): string[] {
  return [
    `create table "repeatingInvoices" (
      id ${text} primary key,
      "firmId" ${text} not null references firms,
      "entityId" ${text} not null references entities,
      "interval" ${text} not null,
      "repeatDay" integer not null,
      "nextOn" ${text},
      "endsOn" ${text},
      "lastOn" ${text},
      "paymentTermsDays" integer not null,
      "sealedContent" ${text} not null,
      "requestHash" ${text} not null,
      version integer not null,
      "createdAt" ${text} not null)`,
    `create table invoices (
      id ${text} primary key,
      "firmId" ${text} not null references firms,
      "entityId" ${text} not null references entities,
      sequence integer not null,
      number ${text} not null,
      "issueDate" ${text} not null,
      "taxPoint" ${text} not null,
      "dueDate" ${text} not null,
      "netPence" bigint not null,
      "vatPence" bigint not null,
      "totalPence" bigint not null,
      "paidPence" bigint not null,
      "creditedPence" bigint not null,
      "balancePence" bigint not null,
      "refundDuePence" bigint not null,
      status ${text} not null,
      "hasCheckout" integer not null,
      "paymentRef" ${text},
      "paidAt" ${text},
      "voidedAt" ${text},
      "repeatingInvoiceId" ${text} references "repeatingInvoices",
      "repeatOn" ${text},
      "createdAt" ${text} not null,
      "sealedLines" ${text} not null,
      "sealedVoidReason" ${text},
      "sealedHeading" ${text} not null,
      "requestHash" ${text} not null,
      unique ("firmId", sequence),
      check ((status = 'paid') = ("paidAt" is not null)),
      check (status = 'paid' or "paymentRef" is null),
      check ((status in ('unpaid', 'processing')) = ("balancePence" > 0)),
      check ("creditedPence" <= "totalPence"))`,
    `create table "creditNotes" (
      id ${text} primary key,
      "firmId" ${text} not null references firms,
      "invoiceId" ${text} not null references invoices,
      sequence integer not null,
      number ${text} not null,
      "issueDate" ${text} not null,
      "netPence" bigint not null,
      "vatPence" bigint not null,
      "totalPence" bigint not null,
      "sealedContent" ${text} not null,
      "requestHash" ${text} not null,
      "createdAt" ${text} not null,
      unique ("firmId", sequence))`,
    `create table "invoicePayments" (
      id ${text} primary key,
      "invoiceId" ${text} not null references invoices,
      position integer not null,
      method ${text} not null,
      "amountPence" bigint not null check ("amountPence" > 0),
      reference ${text} not null,
      "paidOn" ${text} not null,
      "isReceiptDue" integer not null,
      "reversedAt" ${text},
      "createdAt" ${text} not null,
      unique ("invoiceId", position))`,
  ];
}

const INDEXES = [
  'create index "invoicesByEntity" on invoices ("entityId", sequence)',
  // These two hold only the few open invoices. Any wider, the first loses to the index of them all in SQLite's plans.
  'create index "invoicesOwed" on invoices ("firmId", sequence) where "balancePence" > 0',
  `create index "invoicesOwedByEntity" on invoices ("firmId", "entityId", "dueDate", "balancePence")
    where "balancePence" > 0`,
  'create index "invoicesToRefund" on invoices ("firmId", sequence) where "refundDuePence" > 0',
  `create unique index "invoicesByRepeat" on invoices ("repeatingInvoiceId", "repeatOn")
    where "repeatingInvoiceId" is not null`,
  'create index "creditNotesByInvoice" on "creditNotes" ("invoiceId")',
  `create unique index "cardPaymentsByReference" on "invoicePayments" ("invoiceId", reference)
    where method = 'card'`,
  'create index "repeatingInvoicesByEntity" on "repeatingInvoices" ("entityId")',
  'create index "repeatingInvoicesByDate" on "repeatingInvoices" ("nextOn")',
];

export function invoices(engine: Engine): string[] {
  return [...tables(engine === 'postgres' ? 'text collate "C"' : 'text'), ...INDEXES];
}
