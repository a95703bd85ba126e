import type { Engine } from '../schema';

function tables(text: string): string[] {
  return [
    `create table "stripeAccounts" (
      id ${text} primary key,
      "firmId" ${text} not null references firms,
      "accountId" ${text} not null,
      "accountName" ${text},
      "isLive" integer not null,
      "isCurrent" integer not null,
      "sealedKeys" ${text},
      "connectedAt" ${text} not null,
      "lastWebhookAt" ${text},
      unique ("firmId", "accountId", "isLive"))`,
    `create table "paymentAttempts" (
      id ${text} primary key,
      "invoiceId" ${text} not null references invoices,
      ordinal integer not null,
      "firmId" ${text} not null references firms,
      "entityId" ${text} not null references entities,
      "userId" ${text} references users,
      "gatewayId" ${text} not null,
      state ${text} not null,
      "amountPence" integer not null,
      "sessionId" ${text} unique,
      "sealedUrl" ${text},
      "returnTo" ${text} not null,
      "wasDeclined" integer not null,
      "isCancelWanted" integer not null,
      "paymentRef" ${text} unique,
      "createdAt" ${text} not null,
      "expiresAt" ${text} not null,
      unique ("invoiceId", ordinal))`,
    `create table "gatewayEvents" (
      "gatewayId" ${text} not null,
      id ${text} not null,
      "receivedAt" ${text} not null,
      primary key ("gatewayId", id))`,
    `create table "moneyReviews" (
      id ${text} primary key,
      "gatewayId" ${text} not null,
      subject ${text} not null,
      "attemptId" ${text} references "paymentAttempts",
      "paymentRef" ${text},
      kind ${text} not null,
      "amountPence" bigint not null,
      currency ${text} not null,
      "raisedAt" ${text} not null,
      "resolvedAt" ${text},
      version integer not null,
      unique (subject, "gatewayId"))`,
  ];
}

const INDEXES = [
  'create unique index "oneCurrentStripeAccount" on "stripeAccounts" ("firmId") where "isCurrent" = 1',
  `create unique index "oneLiveAttempt" on "paymentAttempts" ("invoiceId")
    where state in ('creating', 'open', 'confirming')`,
  'create index "paymentAttemptsByState" on "paymentAttempts" (state)',
  'create index "moneyReviewsByPayment" on "moneyReviews" ("paymentRef")',
  'create index "moneyReviewsByProgress" on "moneyReviews" ("resolvedAt", "raisedAt")',
];

export function payments(engine: Engine): string[] {
  return [...tables(engine === 'postgres' ? 'text collate "C"' : 'text'), ...INDEXES];
}
