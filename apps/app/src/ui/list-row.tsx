import { usePathname } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends Pick<TouchableProps, 'href' | 'replace' | 'onPress'> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  trailing?: ReactNode;
  /** A control of its own, kept outside the row's target. */
  action?: ReactNode;
  isCurrent?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  children,
  trailing,
  action,
  isCurrent,
  ...press
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <Column flex={1}>
        <Text strong>{title}</Text>
        {Boolean(subtitle) && (
          <Text size="small" colour="muted">
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      {trailing}
    </>
  );
  return (
    <Row gap={0} style={Boolean(action) && styles.withAction}>
      {press.href || press.onPress ? (
        <Touchable
          {...press}
          aria-current={isCurrent || undefined}
          ground={isCurrent ? 'accentWash' : undefined}
          hoverGround={isCurrent ? 'accentWash' : 'hover'}
          box={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <Row style={styles.row}>{content}</Row>
      )}
      {action}
    </Row>
  );
}

const MemoisedRow = memo(ListRow);

interface DetailRowProps extends Omit<ListRowProps, 'isCurrent' | 'replace'> {
  href: string;
  /** With it, a detail takes the place of another that is open under this address. */
  listHref?: string;
}

/**
 * A row that is lit while its detail is open. It reads the address itself, because whatever does so is drawn again
 * at every move through the app, on covered screens too.
 */
export function DetailRow({ listHref, ...row }: DetailRowProps): ReactNode {
  const pathname = usePathname();
  const isCurrent = `${pathname}/`.startsWith(`${row.href}/`);
  const replace = listHref !== undefined && pathname.startsWith(`${listHref}/`);
  return <MemoisedRow {...row} isCurrent={isCurrent} replace={replace} />;
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  withAction: { paddingRight: 8 },
});
