import {
  ENTITY_KINDS,
  MAX_REQUEST_ITEMS,
  REQUEST_ANSWER_TYPES,
  REQUEST_CATEGORIES,
  REQUEST_ITEM_KINDS,
  REQUEST_ITEM_STATES,
  REQUEST_STATUSES,
  requestItemKey,
} from '@portal/domain';
import { z } from 'zod';
import { documentReply } from '../documents';
import { id, line, paragraph, storedDate, timestamp, version } from '../fields';

export const askedItem = z.object({
  kind: z.enum(REQUEST_ITEM_KINDS, 'Choose what this item asks for.'),
  label: line('Say what you need.'),
  help: paragraph(500).default(''),
  category: z.enum(REQUEST_CATEGORIES, 'Choose a category.').default('other').describe('For its uploads'),
});

export const requestChecklist = z.object({
  title: line('Give it a title.', 100),
  message: paragraph(2000).default(''),
  items: z
    .array(askedItem)
    .min(1, 'Add at least one item.')
    .max(MAX_REQUEST_ITEMS, `Use ${MAX_REQUEST_ITEMS} items or fewer.`)
    .superRefine((items, context) => {
      const keys = items.map(requestItemKey);
      const index = keys.findIndex((key, at) => keys.indexOf(key) < at);
      if (index < 0) return;
      context.addIssue({ code: 'custom', path: [index, 'label'], message: 'This is already on the list.' });
    }),
});

const sender = z.object({
  name: z.string(),
  isStaff: z.boolean().describe('Acting for the client'),
  at: timestamp,
});

const requestItem = z.object({
  id,
  kind: z.enum(REQUEST_ITEM_KINDS),
  label: z.string(),
  help: z.string(),
  category: z.enum(REQUEST_CATEGORIES),
  state: z.enum(REQUEST_ITEM_STATES),
  answer: z.object({ type: z.enum(REQUEST_ANSWER_TYPES), text: z.string(), by: sender }).nullable(),
  documents: z.array(
    documentReply.extend({
      isReturned: z.boolean().describe('It was there when the item was returned, so it no longer counts'),
      isByStaff: z.boolean(),
    }),
  ),
  sentBy: sender.nullable().describe('Who last answered or uploaded'),
  returnReason: z.string().nullable().describe('Why it was last returned. Cleared when it is accepted'),
  version,
});
export type RequestItem = z.infer<typeof requestItem>;

export const recordsRequest = z.object({
  id,
  entityId: id,
  entityName: z.string(),
  entityKind: z.enum(ENTITY_KINDS),
  obligationId: id,
  obligationName: z.string(),
  deadline: storedDate.describe('The obligation’s due date'),
  title: z.string(),
  message: z.string(),
  taxYear: z.string().describe('The year being filed, which its uploads take'),
  wantedBy: storedDate,
  status: z.enum(REQUEST_STATUSES),
  missingCount: z.int().describe('Items that are missing or returned'),
  toReviewCount: z.int(),
  items: z.array(requestItem),
  sentByName: z.string(),
  sentAt: timestamp,
  chasing: z
    .object({
      isPaused: z.boolean(),
      resumesOn: storedDate.nullable(),
      nextOn: storedDate.nullable().describe('Null when nothing more is planned'),
      lastRemindedAt: timestamp.nullable(),
      isReachable: z.boolean().describe('False if no client has joined or holds an invitation that works'),
    })
    .nullable()
    .describe('For staff only'),
});
export type RecordsRequest = z.infer<typeof recordsRequest>;
