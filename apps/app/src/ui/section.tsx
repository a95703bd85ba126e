import type { ReactNode } from 'react';
import { Card, Column, Divided, Row } from './layout';
import { Heading, Text } from './text';

/** A heading, an optional control beside it, and a card of rows. */
export function Section(props: { title: string; action?: ReactNode; children: ReactNode }): ReactNode {
  return (
    <Column gap={4}>
      <Row justify="space-between" style={{ minHeight: 44, marginTop: -8 }}>
        <Heading level={2}>{props.title}</Heading>
        {props.action}
      </Row>
      <Card>{props.children}</Card>
    </Column>
  );
}

/** A line in a section that has nothing else to show. */
export function SectionNote({ children }: { children: string }): ReactNode {
  return (
    <Text size="small" colour="muted" style={{ padding: 16 }}>
      {children}
    </Text>
  );
}

/** Labelled values. Those with no value are left out. */
export function Facts({ facts }: { facts: Record<string, string | null | undefined | false> }): ReactNode {
  const known = Object.entries(facts).flatMap(([id, value]) => (value ? [{ id, value }] : []));
  return (
    <Divided items={known}>
      {({ id, value }) => (
        <Row wrap justify="space-between" style={{ paddingHorizontal: 16, paddingVertical: 12, rowGap: 0 }}>
          <Text size="small" colour="muted">
            {id}
          </Text>
          <Text size="small" strong selectable>
            {value}
          </Text>
        </Row>
      )}
    </Divided>
  );
}
