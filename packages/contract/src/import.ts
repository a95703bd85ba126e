import { ENTITY_KINDS, IMPORT_FIELDS, OBLIGATION_TYPES } from '@portal/domain';
import { z } from 'zod';
import { id, line, storedDate, timestamp } from './fields';
import { ADMIN, type Route } from './route';

export const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const count = z.number().int();
const field = z.enum(IMPORT_FIELDS, 'That is not a field that can be imported.');

const importRow = z.object({
  line: count.describe('The line of the file, or the row of the sheet, counted from 1'),
  outcome: z.enum(['added', 'updated', 'unchanged', 'checked', 'repeated', 'failed']),
  entity: z.object({
    name: z.string(),
    kind: z.enum(ENTITY_KINDS),
    companyNumber: z.string().nullable(),
    utr: z.string().nullable(),
    vatNumber: z.string().nullable(),
    registerStatus: z.string().nullable(),
  }),
  contacts: z.array(z.object({ name: z.string(), email: z.string() })),
  deadlines: z
    .array(z.object({ type: z.enum(OBLIGATION_TYPES), dueDate: storedDate, rule: z.string().optional() }))
    .describe('The first open one of each series. In a preview, only a new client has any'),
  problems: z.array(z.string()),
});
export type ImportRow = z.infer<typeof importRow>;

const importCounts = z.object({
  added: count,
  updated: count,
  unchanged: count,
  failed: count,
  toCheck: count.describe('Rows that load, and have a problem'),
  people: count.describe('New people'),
});
export type ImportCounts = z.infer<typeof importCounts>;

const importPreview = z.object({
  columns: z.array(z.object({ heading: z.string(), examples: z.array(z.string()), field: field.nullable() })),
  problem: z.string().nullable().describe('Why nothing can be loaded with these columns'),
  notices: z.array(z.string()),
  counts: importCounts,
  unknownAccountants: z.array(z.object({ name: z.string(), hasEmail: z.boolean(), clientCount: count })),
  rows: z.array(importRow).describe('The first 1,000 each of those left out, those to check and the rest'),
});
export type ImportPreview = z.infer<typeof importPreview>;

const importSummary = z.object({
  id,
  fileName: z.string(),
  state: z.enum(['loading', 'loaded', 'stopped', 'undoing', 'undone']),
  createdAt: timestamp,
  percentDone: count.describe('Of the loading, or of the undoing'),
  counts: importCounts,
  canUndo: z.boolean(),
});
export type ImportSummary = z.infer<typeof importSummary>;

const importDetails = importSummary.extend({
  problems: z
    .array(importRow.pick({ line: true, outcome: true, problems: true }).extend({ name: z.string() }))
    .describe('Given once it has loaded'),
  kept: z.array(z.object({ id, name: z.string() })).describe('The entities that undoing left, as worked on'),
});
export type ImportDetails = z.infer<typeof importDetails>;

const importChoices = z.object({
  columns: z
    .string()
    .transform((text) => text.split(',').map((name) => (name === '-' ? null : name)))
    .pipe(z.array(field.nullable()))
    .optional()
    .describe(
      'Each column’s field, or “-” to leave it out, joined by commas. By default the headings decide',
    ),
  accountants: z
    .string()
    .transform((text) => text.split('\n').map((pair) => [pair.split(' ', 1)[0], pair.replace(/^\S* /, '')]))
    .pipe(z.array(z.tuple([id, z.string()])))
    .optional()
    .describe('A line for each name in the file to match by hand: a member of staff’s id, a space, the name'),
  addStaff: z.literal('yes').optional().describe('Adds accountants whom the file gives by e-mail address'),
});
export type ImportChoices = z.output<typeof importChoices>;

const params = z.object({ importId: id });
const sheet = { takes: ['text/csv', XLSX_MIME], errors: ['too_large', 'unsupported_file'] } as const;

export const importRoutes = {
  previewImport: {
    method: 'PUT',
    path: '/api/import-preview',
    summary: 'What a client list would do to the firm. Nothing is stored',
    roles: ADMIN,
    query: importChoices,
    ...sheet,
    output: importPreview,
    changes: [],
    offline: 'blocked',
  },
  startImport: {
    method: 'PUT',
    path: '/api/imports/{importId}',
    summary: 'Start loading a client list. The caller makes up the id, so a retry is harmless',
    roles: ADMIN,
    params,
    query: importChoices.extend({ fileName: line('Give the file’s name.', 255) }),
    ...sheet,
    output: importSummary,
    changes: ['imports'],
    offline: 'blocked',
  },
  listImports: {
    method: 'GET',
    path: '/api/imports',
    summary: 'The last 50 imports, newest first',
    roles: ADMIN,
    output: z.object({ items: z.array(importSummary), nextCursor: z.null() }),
    shows: ['imports'],
  },
  getImport: {
    method: 'GET',
    path: '/api/imports/{importId}',
    summary: 'One import’s progress and result',
    roles: ADMIN,
    params,
    output: importDetails,
    shows: ['imports'],
  },
  undoImport: {
    method: 'POST',
    path: '/api/imports/{importId}/undo',
    summary: 'Stop an import, and start taking back whatever of it nobody has worked on since',
    roles: ADMIN,
    params,
    errors: ['conflict'],
    changes: ['imports'],
    offline: 'blocked',
  },
  getImportTemplate: {
    method: 'GET',
    path: '/api/import-template',
    summary: 'An empty workbook to fill in, with a guide to its columns',
    roles: ADMIN,
    gives: [XLSX_MIME],
    shows: [],
  },
  exportClients: {
    method: 'GET',
    path: '/api/client-list',
    summary: 'Every current client, as a CSV file that imports back the same',
    roles: ADMIN,
    gives: ['text/csv'],
    shows: [],
  },
} as const satisfies Record<string, Route>;
