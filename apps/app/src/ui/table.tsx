import { memo, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Column, Divider, Row } from './layout';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface TableColumn<Item> {
  name: string;
  /** Without one, the column shares what is left. */
  width?: number;
  isFigure?: boolean;
  /** Text is set on one line. */
  cell(item: Item): ReactNode;
}

function placing<Item>({ width, isFigure }: TableColumn<Item>): ViewStyle {
  return { width, flex: width ? undefined : 1, justifyContent: isFigure ? 'flex-end' : 'flex-start' };
}

export function TableHeader<Item>({ columns }: { columns: readonly TableColumn<Item>[] }): ReactNode {
  return (
    <>
      <Row aria-hidden style={styles.row}>
        {columns.map((column) => (
          <Row key={column.name} style={placing(column)}>
            <Text size="caption" strong colour="muted">
              {column.name}
            </Text>
          </Row>
        ))}
      </Row>
      <Divider />
    </>
  );
}

interface TableRowProps<Item> extends Pick<TouchableProps, 'href' | 'onPress' | 'aria-label'> {
  columns: readonly TableColumn<Item>[];
  item: Item;
}

function PlainTableRow<Item>({ columns, item, ...press }: TableRowProps<Item>): ReactNode {
  return (
    <Touchable {...press} box={styles.row}>
      {columns.map((column, index) => {
        const content = column.cell(item);
        return (
          <Column key={column.name} style={[styles.cell, placing(column)]}>
            {typeof content === 'string' ? (
              <Text size="small" strong={index === 0} figure={Boolean(column.width)} numberOfLines={1}>
                {content}
              </Text>
            ) : (
              content
            )}
          </Column>
        );
      })}
    </Touchable>
  );
}

/** Drawn again only when its item or the `columns` array is another. */
export const TableRow = memo(PlainTableRow) as typeof PlainTableRow;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 8 },
  cell: { flexDirection: 'row' },
});
