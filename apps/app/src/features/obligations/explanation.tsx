import type { Obligation } from '@portal/contract';
import {
  costOfLateness,
  dateParts,
  MONTH_NAMES,
  PENALTIES_CHECKED_ON,
  taskMeaning,
  whoMustAct,
  whyThisDate,
} from '@portal/domain';
import type { ReactNode } from 'react';
import { useRead } from '@/state/requests';
import { Column, Divider } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Heading, Text } from '@/ui/text';

const CHECKED = dateParts(PENALTIES_CHECKED_ON);

function Point({ title, words, source }: { title: string; words: string; source?: string }): ReactNode {
  return (
    <>
      <Divider />
      <Column padding={16} gap={4}>
        <Heading level={3} size="small">
          {title}
        </Heading>
        <Text selectable>{words}</Text>
        {source !== undefined && (
          <Text size="caption" colour="muted" selectable>
            {`Source: ${source}. As of ${MONTH_NAMES[CHECKED.month - 1]} ${CHECKED.year}.`}
          </Text>
        )}
      </Column>
    </>
  );
}

/** Worked out on the device, so it reads the same with no connection. */
export function Explanation({
  obligation,
  isForStaff,
}: {
  obligation: Obligation;
  isForStaff?: boolean;
}): ReactNode {
  const { type, entityId, status } = obligation;
  const reader = isForStaff ? 'staff' : 'client';
  // A plc has less time for its accounts and pays more, so they wait until the entity is known.
  const isAccounts = type === 'annual_accounts';
  const entity = useRead('getEntity', isAccounts ? { params: { entityId } } : null).data;
  const isKnown = !isAccounts || entity !== undefined;
  const isPublic = entity?.kind === 'limited_company' && entity.isPublic;
  const cost = isKnown && status !== 'done' ? costOfLateness(obligation, isPublic) : null;
  return (
    <Section title="What this is">
      <Text style={{ padding: 16 }}>{taskMeaning(obligation)}</Text>
      {isKnown && <Point title="Why this date" words={whyThisDate(obligation, isPublic, reader)} />}
      {status !== 'done' && <Point title="Who must act" words={whoMustAct(obligation, reader)} />}
      {cost && <Point title="What being late costs" {...cost} />}
    </Section>
  );
}
