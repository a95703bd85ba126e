import { MAX_LETTER_PAGES } from '@portal/domain';
import pLimit from 'p-limit';
import type { Piscina } from 'piscina';
import { SECOND_MS } from '../../../core/clock';
import type { Dependencies } from '../../../core/dependencies';
import { fieldError, messageOf } from '../../../core/errors';
import { transact } from '../../../core/transaction';
import type { CertificateFacts } from './certificate-facts';
import { type FirmCertificate, firmCertificate } from './firm-certificate';
import type { Refusal, SealResult, SealTask } from './seal-worker';

const HEAP_MB = 1024;
const TRIAL_LIMIT_S = 30;

/** Far longer, so that what passed its trial still seals on a busy day. */
const SEAL_LIMIT_S = 300;

const PRINT_IT = 'Open it, print it to a new PDF, and send that.';

const REFUSALS: Record<Refusal, string> = {
  locked: 'This PDF needs a password, so it cannot be signed. Save a copy without one, and send that.',
  restricted:
    'This PDF is locked against changes, so a certificate cannot be added. Save a copy without protection, and send that.',
  cut_short: 'This PDF is cut short, so pages may be missing. Save or download it again, and send that.',
  damaged: `This PDF is damaged, or built in a way that cannot be sealed. ${PRINT_IT}`,
  too_long: `This PDF has more than ${MAX_LETTER_PAGES} pages, the most that can be signed.`,
  not_pages: `This PDF is a dynamic form or a portfolio, which only some readers can show. ${PRINT_IT}`,
  too_complex: `This PDF is too complex to seal. ${PRINT_IT}`,
};

/** The worker ran out of time, of heap, or of the memory that PDFium is allowed. */
function isPastLimit({ name, code, message }: NodeJS.ErrnoException): boolean {
  return name === 'AbortError' || code === 'ERR_WORKER_OUT_OF_MEMORY' || message.startsWith('worker exited');
}

/** Joins a PDF to its certificate and seals it, in a worker thread that ends when idle. */
export class Sealer {
  #pool: Promise<Piscina<SealTask, SealResult>> | undefined;

  /** Files queue here, where their time limit has not begun. */
  readonly #inTurn = pLimit(1);

  constructor(
    private readonly deps: Dependencies,
    private readonly trialLimitMs = TRIAL_LIMIT_S * SECOND_MS,
  ) {}

  /** Seals the PDF for nobody, checks the result, and throws it away. Returns the number of pages. */
  async tryOut(firmId: string, title: string, original: Uint8Array): Promise<number> {
    const [firm, { drawTrialCertificate }] = await Promise.all([
      this.#certificateOf(firmId),
      import('./certificate-page'),
    ]);
    const pages = await drawTrialCertificate(title, firm.firmName, this.deps.clock.now());
    const result = await this.#run({ original, pages, firm, isTrial: true }).catch(
      (error: NodeJS.ErrnoException) => {
        if (!isPastLimit(error)) throw error;
        return { refusal: 'too_complex', cause: error.message } as const;
      },
    );
    if ('pageCount' in result) return result.pageCount;
    if (result.cause) this.deps.log.warn(`A PDF failed its trial sealing: ${result.cause}`);
    throw fieldError('documentId', REFUSALS[result.refusal], 'unsupported_file');
  }

  async seal(facts: CertificateFacts, original: Uint8Array): Promise<Uint8Array> {
    const [firm, { drawCertificate }] = await Promise.all([
      this.#certificateOf(facts.firmId),
      import('./certificate-page'),
    ]);
    const pages = await drawCertificate(facts, firm, this.deps.clock.now());
    const result = await this.#run({ original, pages, firm, isTrial: false });
    if ('bytes' in result) return result.bytes;
    throw new Error(`Letter ${facts.letter.id} could not be sealed: ${result.cause ?? result.refusal}`);
  }

  /** Seals a PDF that the portal draws itself. */
  async sealOwn(
    firmId: string,
    draw: (firm: FirmCertificate, now: Date) => Promise<Uint8Array>,
  ): Promise<Uint8Array> {
    const firm = await this.#certificateOf(firmId);
    const pages = await draw(firm, this.deps.clock.now());
    const result = await this.#run({ original: null, pages, firm, isTrial: false });
    if ('bytes' in result) return result.bytes;
    throw new Error(`A PDF could not be sealed: ${result.cause ?? result.refusal}`);
  }

  async close(): Promise<void> {
    await (await this.#pool)?.destroy();
  }

  #certificateOf(firmId: string): Promise<FirmCertificate> {
    return transact(this.deps, null, (tx) => firmCertificate(tx, firmId));
  }

  #run(task: Omit<SealTask, 'now' | 'maxPages'>): Promise<SealResult> {
    const limitMs = task.isTrial ? this.trialLimitMs : SEAL_LIMIT_S * SECOND_MS;
    return this.#inTurn(async () =>
      (await this.#startPool()).run(
        { ...task, now: this.deps.clock.now(), maxPages: MAX_LETTER_PAGES },
        { signal: AbortSignal.timeout(limitMs) },
      ),
    );
  }

  #startPool(): Promise<Piscina<SealTask, SealResult>> {
    this.#pool ??= import('../../../core/worker-thread').then(({ workerThread }) =>
      workerThread<SealTask, SealResult>(new URL('./seal-worker.js', import.meta.url), HEAP_MB).on(
        'error',
        (error) => this.deps.log.warn(`The sealing worker stopped: ${messageOf(error)}`),
      ),
    );
    return this.#pool;
  }
}
