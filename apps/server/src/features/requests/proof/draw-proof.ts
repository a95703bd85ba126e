import type { ChasingEvent } from '@portal/contract';
import { formatDate, taskName } from '@portal/domain';
import {
  drawText,
  finishPdf,
  lineHeight,
  PDF_COLOURS,
  type Pdf,
  startPdf,
  type TextStyle,
  wrapText,
} from '../../../core/pdf';
import {
  drawFacts,
  drawFooters,
  drawRule,
  drawSeal,
  drawTitle,
  type Fact,
  formatInstant,
  PAGE,
  roomFor,
} from '../../letters/sealing/certificate-page';
import type { FirmCertificate } from '../../letters/sealing/firm-certificate';
import type { ChasedObligation } from './history';

export interface ProofFacts {
  obligation: ChasedObligation;
  history: ChasingEvent[];
  /** The labels of the items that were missing when it was made. */
  missing: string[];
}

const HEADING = 'Proof of chasing';
const TIME_WIDTH = 124;
const TEXT = { x: PAGE.left + TIME_WIDTH, width: PAGE.width - TIME_WIDTH };
const FULL = { x: PAGE.left, width: PAGE.width };
const DETAIL = { size: 8.5, colour: PDF_COLOURS.muted };
const FAILED = '#B3261E';
const PAD = 6;
const HOW_TO_CHECK =
  'ask the firm to confirm its fingerprint. “Sent” means that the mail server or the push service took the message, not that it was read.';

/** Line by line, since a long answer can outrun a page. */
function flow(pdf: Pdf, text: string, style: TextStyle, top: number): number {
  return wrapText(pdf, text, { ...TEXT, ...style }).reduce(
    (y, line) => drawText(pdf, line, { ...TEXT, ...style, y: roomFor(pdf, lineHeight(style), y) }),
    top,
  );
}

function drawEntry(
  pdf: Pdf,
  when: string,
  { summary, details, isFailure }: Pick<ChasingEvent, 'summary' | 'details' | 'isFailure'>,
  after: number,
): number {
  const top = roomFor(pdf, 3 * lineHeight({}), after);
  drawRule(pdf, top);
  drawText(pdf, when, { ...DETAIL, x: PAGE.left, y: top + PAD + 1, width: TIME_WIDTH });
  const style = { size: 9.5, weight: 'strong', colour: isFailure ? FAILED : PDF_COLOURS.text } as const;
  return (
    details.reduce((y, detail) => flow(pdf, detail, DETAIL, y), flow(pdf, summary, style, top + PAD)) + PAD
  );
}

function standing({ doneOn, deletedAt }: ChasedObligation): string {
  if (doneOn) return `Done on ${formatDate(doneOn)}`;
  return deletedAt ? `No longer followed since ${formatInstant(deletedAt)}` : 'Not yet done';
}

function tally(history: ChasingEvent[]): string {
  const count = (type: ChasingEvent['type']): number =>
    history.filter((event) => event.type === type && !event.isFailure).length;
  const failures = history.filter(({ isFailure }) => isFailure).length;
  return `Requests ${count('requested')}, reminders ${count('reminder')}, failed deliveries ${failures}, uploads ${count('uploaded')}, approvals ${count('approved')}`;
}

export function drawProof(
  { obligation, history, missing }: ProofFacts,
  firm: FirmCertificate,
  now: Date,
): Promise<Buffer> {
  const pdf = startPdf({
    title: `${HEADING}: ${obligation.entityName}`,
    author: firm.firmName,
    createdAt: now,
  });
  const about: Fact[] = [
    ['Work', taskName(obligation)],
    ['Period', obligation.periodLabel],
    ['Deadline', formatDate(obligation.dueDate)],
    ['Status', standing(obligation)],
    ['In all', tally(history)],
  ];
  let y = drawTitle(pdf, firm.firmName, HEADING, obligation.entityName);
  y = drawFacts(pdf, about, FULL, y + PAD) + 2 * PAD;
  for (const event of history) y = drawEntry(pdf, formatInstant(event.at), event, y);
  if (missing.length > 0) {
    y = drawEntry(
      pdf,
      formatInstant(now),
      { summary: 'Still not received', details: missing, isFailure: false },
      y,
    );
  }
  drawSeal(pdf, firm, now, y, HOW_TO_CHECK);
  drawFooters(pdf, obligation.id, 'Page');
  return finishPdf(pdf);
}
