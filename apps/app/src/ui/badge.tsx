import { memo, type ReactNode } from 'react';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { type Tone, useColours } from './theme';

export const Badge = memo(function Badge({
  label,
  tone,
  icon,
}: {
  label: string;
  tone: Tone;
  icon?: IconName;
}): ReactNode {
  const backgroundColor = useColours()[`${tone}Wash`];
  return (
    <Row gap={4} style={{ backgroundColor, borderRadius: 12, paddingHorizontal: 8, paddingVertical: 3 }}>
      {icon && <Icon name={icon} colour={tone} size={14} />}
      <Text size="caption" strong colour={tone}>
        {label}
      </Text>
    </Row>
  );
});
