import type { ReactNode } from 'react';
import { useRead } from '@/state/requests';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Card, Column, Divided } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useWidth } from '@/ui/theme';
import { StepBar } from './step-bar';
import { nextStepOf, progressOf, type Step, stepsOf } from './steps';

const BADGES = {
  to_do: { label: 'To do', tone: 'accent', icon: 'toDo' },
  waiting: { label: 'Waiting', tone: 'muted', icon: 'clock' },
  done: { label: 'Done', tone: 'good', icon: 'done' },
} as const;

function Checklist({ steps }: { steps: Step[] }): ReactNode {
  const { isWide } = useWidth();
  const next = nextStepOf(steps);
  const isFinished = steps.every(({ state }) => state === 'done');
  return (
    <>
      <Column gap={8}>
        <Text size="small" colour="muted">
          {progressOf(steps)}
        </Text>
        <StepBar steps={steps} />
      </Column>
      <Card>
        <Divided items={steps}>
          {({ title, note, icon, href, state }) => (
            <ListRow
              href={href}
              title={title}
              subtitle={note}
              leading={<Icon name={icon} colour="accent" />}
              trailing={<Badge {...BADGES[state]} />}
            />
          )}
        </Divided>
      </Card>
      {!next && (
        <Notice tone="good" icon="done" title={isFinished ? 'You are all set' : 'That is all for now'}>
          {isFinished
            ? 'Your dashboard will tell you if your firm needs anything else.'
            : 'Your dashboard will tell you when there is a letter to sign.'}
        </Notice>
      )}
      <Column align={isWide ? 'flex-start' : 'stretch'}>
        <Button
          kind="primary"
          label={next ? 'Continue' : 'Go to dashboard'}
          href={next?.href ?? '/dashboard'}
        />
      </Column>
    </>
  );
}

export function OnboardingScreen(): ReactNode {
  return (
    <Screen title="Getting started" subtitle="What your firm needs before it can act for you" maxWidth={720}>
      <Loaded from={useRead('getOnboarding', {})}>{(data) => <Checklist steps={stepsOf(data)} />}</Loaded>
    </Screen>
  );
}
