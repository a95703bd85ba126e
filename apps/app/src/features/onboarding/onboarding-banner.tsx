import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRead } from '@/state/requests';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RADIUS } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { StepBar } from './step-bar';
import { nextStepOf, progressOf, stepsOf } from './steps';

export function OnboardingBanner(): ReactNode {
  const onboarding = useRead('getOnboarding', {}).data;
  const steps = onboarding ? stepsOf(onboarding) : [];
  if (steps.every(({ state }) => state === 'done')) return null;

  const next = nextStepOf(steps);
  const tone = next ? (onboarding?.idStatus === 'rejected' ? 'warning' : 'accent') : 'muted';
  return (
    <Touchable href="/onboarding" ground={`${tone}Wash`} hoverGround={`${tone}Wash`} box={styles.banner}>
      <Icon name={next?.icon ?? 'clock'} colour={tone} />
      <Column flex={1}>
        <Text size="small" strong>
          {next?.prompt ?? 'Waiting for your engagement letter'}
        </Text>
        <Row gap={8}>
          <Column style={{ width: 56 }}>
            <StepBar steps={steps} />
          </Column>
          <Text size="caption" colour="muted">
            {progressOf(steps)}
          </Text>
        </Row>
      </Column>
      <Icon name="forward" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
});
