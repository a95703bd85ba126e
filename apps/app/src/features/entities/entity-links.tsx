import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Card, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

const PAGES = [
  { icon: 'file', label: 'Documents', path: 'documents' },
  { icon: 'report', label: 'Reports', path: 'reports' },
  { icon: 'sign', label: 'Letters', path: 'letters' },
  { icon: 'invoice', label: 'Invoices', path: 'invoices' },
] as const;

/** The ways to an entity's other pages. */
export function EntityButtons({ entityId }: { entityId: string }): ReactNode {
  return PAGES.map(({ path, ...look }) => (
    <Button key={path} {...look} href={`/staff/entities/${entityId}/${path}`} />
  ));
}

/** The same in one row, for a phone. */
export function EntityTiles({ entityId }: { entityId: string }): ReactNode {
  return (
    <Card>
      <Row wrap gap={0}>
        {PAGES.map(({ icon, label, path }) => (
          <Touchable
            key={path}
            aria-label={label}
            href={`/staff/entities/${entityId}/${path}`}
            box={styles.tile}
          >
            <Icon name={icon} colour="accent" />
            <Text size="caption" strong>
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: 4, paddingHorizontal: 4, paddingVertical: 12 },
});
