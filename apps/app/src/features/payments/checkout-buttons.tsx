import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import type { CheckoutActions } from './use-checkout-actions';

interface CheckoutButtonsProps {
  actions: CheckoutActions;
  payLabel: string;
  canCancel?: boolean;
  /** Why paying is not possible, other than being offline. */
  obstacle?: string | null;
}

const OFFLINE = 'You’re offline. You can pay as soon as you’re connected again.';

export function CheckoutButtons({ actions, payLabel, canCancel, obstacle }: CheckoutButtonsProps): ReactNode {
  const { isOffline, busyWith, failure, pay, cancel } = actions;
  const reason = obstacle ?? (isOffline && OFFLINE);
  return (
    <Column gap={8}>
      {failure && !reason && <Notice tone="bad">{failure}</Notice>}
      <Button
        kind="primary"
        icon="lock"
        label={payLabel}
        isBusy={busyWith === 'pay'}
        isDisabled={Boolean(reason)}
        onPress={pay}
      />
      {canCancel && (
        <Button
          label="Cancel payment"
          isBusy={busyWith === 'cancel'}
          isDisabled={isOffline}
          onPress={cancel}
        />
      )}
      {reason && (
        <Text size="small" colour="muted" centred>
          {reason}
        </Text>
      )}
    </Column>
  );
}
