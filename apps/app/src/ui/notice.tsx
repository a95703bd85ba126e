import type { ReactNode } from 'react';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { RADIUS, type Tone, useColours } from './theme';

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  children: string;
}

/** A message in the flow of a screen. A bad one is announced when it appears. */
export function Notice({
  tone,
  icon = tone === 'bad' ? 'alert' : 'info',
  title,
  children,
}: NoticeProps): ReactNode {
  const backgroundColor = useColours()[`${tone}Wash`];
  return (
    <Row
      role={tone === 'bad' ? 'alert' : undefined}
      align="flex-start"
      padding={12}
      style={{ backgroundColor, borderRadius: RADIUS.control }}
    >
      <Icon name={icon} colour={tone} />
      <Column flex={1}>
        {title && (
          <Text size="small" strong>
            {title}
          </Text>
        )}
        <Text size="small">{children}</Text>
      </Column>
    </Row>
  );
}
