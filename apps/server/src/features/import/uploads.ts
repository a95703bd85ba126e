import type { ImportChoices, ImportPreview, ImportRow } from '@portal/contract';
import type { FastifyRequest } from 'fastify';
import { todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/errors';
import { rawBody } from '../../http/raw-body';
import { loadDirectory } from './load/directory';
import { previewRows } from './load/preview';
import { NO_COUNTS } from './load/report';
import { type ClientList, readClientList } from './read/client-list';
import { examplesOf, KNOWN_HEADING_KEYS, type Mapping, mappingProblem, suggestMapping } from './read/columns';
import { checkFileSize, type Sheet, SheetReader } from './sheet/sheet-reader';

const MAX_SHOWN = 1000;
const MAX_ACCOUNTANTS = 30;

function someOfEachGroup(rows: readonly ImportRow[]): ImportRow[] {
  const groupOf = ({ outcome, problems }: ImportRow): number =>
    outcome === 'failed' ? 0 : problems.length > 0 ? 1 : 2;
  return [0, 1, 2].flatMap((group) => rows.filter((row) => groupOf(row) === group).slice(0, MAX_SHOWN));
}

/** Reads uploaded client lists. A file is never stored, so the columns that are left out are not either. */
export class Uploads {
  readonly #reader = new SheetReader(KNOWN_HEADING_KEYS);

  constructor(private readonly deps: Dependencies) {}

  async #receive(request: FastifyRequest): Promise<Sheet> {
    checkFileSize(Number(request.headers['content-length'] ?? 0));
    const chunks: Buffer[] = [];
    let sizeBytes = 0;
    for await (const chunk of rawBody(request)) {
      sizeBytes += chunk.length;
      checkFileSize(sizeBytes);
      chunks.push(chunk);
    }
    return this.#reader.read(Buffer.concat(chunks));
  }

  async #read(sheet: Sheet, mapping: Mapping): Promise<ClientList> {
    const problem = mappingProblem(sheet, mapping);
    if (problem) throw new ApiError('invalid_input', problem);
    return readClientList(sheet, mapping, todayAt(this.deps.clock.now()));
  }

  async read(request: FastifyRequest, columns: Mapping | undefined): Promise<ClientList> {
    const sheet = await this.#receive(request);
    return this.#read(sheet, columns ?? suggestMapping(sheet));
  }

  /** A problem that other columns might cure comes with the columns, and not as a refusal. */
  async preview(
    request: FastifyRequest,
    firmId: string,
    { columns: chosen, ...choices }: ImportChoices,
  ): Promise<ImportPreview> {
    const sheet = await this.#receive(request);
    const mapping = chosen ?? suggestMapping(sheet);
    const columns = sheet.headings.map((heading, at) => ({
      heading: heading.slice(0, 80),
      examples: examplesOf(sheet, at, 3),
      field: mapping[at] ?? null,
    }));
    const list = await this.#read(sheet, mapping).catch((error) => {
      if (error instanceof ApiError) return error;
      throw error;
    });
    if (list instanceof ApiError) {
      return {
        columns,
        problem: list.message,
        notices: sheet.notices,
        counts: NO_COUNTS,
        unknownAccountants: [],
        rows: [],
      };
    }

    const { deps } = this;
    const report = await previewRows(list.rows, choices, todayAt(deps.clock.now()), (clients) =>
      loadDirectory(deps, firmId, clients),
    );
    return {
      columns,
      problem: null,
      notices: list.notices,
      counts: report.counts,
      unknownAccountants: report.unknownAccountants.slice(0, MAX_ACCOUNTANTS),
      rows: someOfEachGroup(report.rows),
    };
  }

  close(): Promise<void> {
    return this.#reader.close();
  }
}
