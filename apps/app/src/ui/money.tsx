import { formatPence, type Pence } from '@portal/domain';
import { type ComponentProps, memo, type ReactNode } from 'react';
import { Text } from './text';

/** An amount in pounds. It never gives way to the words beside it. */
export const Money = memo(function Money({
  amount,
  ...look
}: { amount: Pence } & Pick<ComponentProps<typeof Text>, 'size' | 'colour' | 'strong'>): ReactNode {
  return (
    <Text {...look} figure style={{ flexShrink: 0 }}>
      {formatPence(amount)}
    </Text>
  );
});
