import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Heading, Text } from './text';
import { RADIUS, type Tone, useColours } from './theme';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, tone = 'accent', title, message, children }: EmptyStateProps): ReactNode {
  const backgroundColor = useColours()[`${tone}Wash`];
  return (
    <Column align="center" gap={16} style={{ paddingHorizontal: 24, paddingVertical: 48 }}>
      <Column padding={16} style={{ backgroundColor, borderRadius: 32 }}>
        <Icon name={icon} colour={tone} size={28} />
      </Column>
      <Column gap={4} style={{ maxWidth: 440 }}>
        <Heading level={2} size="large" centred>
          {title}
        </Heading>
        <Text colour="muted" centred>
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

export function Skeleton(): ReactNode {
  const bone = { backgroundColor: useColours().mutedWash, borderRadius: RADIUS.control };
  return (
    <Column role="progressbar" aria-label="Loading" gap={24} padding={16}>
      {(['60%', '45%', '70%', '50%'] as const).map((width) => (
        <Row key={width}>
          <View style={[bone, { width: 44, height: 44 }]} />
          <Column flex={1} gap={8}>
            <View style={[bone, { width, height: 16 }]} />
            <View style={[bone, { width: '30%', height: 12 }]} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

export interface Loadable<Data> {
  data: Data | undefined;
  error: { code: string; message: string } | undefined;
  retry(): void;
}

/** The data once it is here; until then a skeleton, or what went wrong with a way to try again. */
export function Loaded<Data>({
  from,
  children,
}: {
  from: Loadable<Data>;
  children(data: Data): ReactNode;
}): ReactNode {
  if (from.data !== undefined) return children(from.data);
  if (!from.error) return <Skeleton />;
  if (from.error.code === 'not_found') {
    return (
      <EmptyState
        icon="search"
        tone="muted"
        title="This isn’t here"
        message="It may have been deleted, or is no longer shared with you."
      />
    );
  }
  return (
    <EmptyState icon="offline" tone="warning" title="This didn’t load" message={from.error.message}>
      <Button label="Retry" icon="retry" kind="primary" onPress={from.retry} />
    </EmptyState>
  );
}
