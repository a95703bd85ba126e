import type { Obligation } from '@portal/contract';
import { type CalendarDate, taskName, taskSentence } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { Button } from '@/ui/button';
import { Divided, Divider, Row } from '@/ui/layout';
import { DetailRow } from '@/ui/list-row';
import { Section, SectionNote } from '@/ui/section';
import { useFirstThenAll } from '@/ui/use-first-then-all';
import { DueLeaf, StandingBadge } from './standing';

const OPEN_IN_VIEW = { roomy: 8, narrow: 3 };
const DONE_SHOWN_AT_FIRST = 3;

/** A line may break before the closing date, but not inside it. */
function keepDateTogether(sentence: string): string {
  return sentence.replace(/by \d+ \w+( \d+)?$/, (date) => date.replaceAll(' ', '\u00a0'));
}

interface TaskListsProps {
  obligations: readonly Obligation[];
  today: CalendarDate;
  /** The address of a task, less its id. */
  pathPrefix: string;
  /** Whether there is room for the status beside the words. */
  isRoomy: boolean;
  actionFor?(obligation: Obligation): ReactNode;
}

/** What is open, soonest first, and then what was done, latest first. */
export function TaskLists({ obligations, today, pathPrefix, isRoomy, actionFor }: TaskListsProps): ReactNode {
  const [isAllShown, setIsAllShown] = useState(false);
  const open = useFirstThenAll(
    obligations.filter(({ status }) => status !== 'done'),
    isRoomy ? OPEN_IN_VIEW.roomy : OPEN_IN_VIEW.narrow,
  );
  const done = obligations
    .filter(({ status }) => status === 'done')
    .reverse()
    .sort((a, b) => Date.parse(b.doneOn ?? today) - Date.parse(a.doneOn ?? today));

  function row(obligation: Obligation): ReactNode {
    const href = `${pathPrefix}${obligation.id}`;
    const isOpen = obligation.status !== 'done';
    const badge = <StandingBadge obligation={obligation} today={today} />;
    return (
      <DetailRow
        href={href}
        title={isOpen ? keepDateTogether(taskSentence(obligation, today)) : taskName(obligation)}
        subtitle={obligation.type === 'other' ? undefined : obligation.periodLabel}
        leading={<DueLeaf obligation={obligation} today={today} />}
        trailing={isRoomy && badge}
        action={isOpen && actionFor?.(obligation)}
      >
        {!isRoomy && <Row style={{ marginTop: 4 }}>{badge}</Row>}
      </DetailRow>
    );
  }

  return (
    <>
      <Section title="To do">
        <Divided items={open}>{row}</Divided>
        {open.length === 0 && <SectionNote>Nothing is waiting to be done.</SectionNote>}
      </Section>
      {done.length > 0 && (
        <Section title="Done in the last 12 months">
          <Divided items={isAllShown ? done : done.slice(0, DONE_SHOWN_AT_FIRST)}>{row}</Divided>
          {done.length > DONE_SHOWN_AT_FIRST && (
            <>
              <Divider />
              <Button
                kind="plain"
                label={isAllShown ? 'Show fewer' : `Show all ${done.length}`}
                onPress={() => setIsAllShown(!isAllShown)}
              />
            </>
          )}
        </Section>
      )}
    </>
  );
}
