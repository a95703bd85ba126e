import type { ImportPreview } from '@portal/contract';
import { IMPORT_FIELD_NAMES, IMPORT_FIELDS, type ImportField } from '@portal/domain';
import type { ReactNode } from 'react';
import type { Option } from '@/ui/chips';
import { Column, Divided, Row } from '@/ui/layout';
import { Select } from '@/ui/select';
import { Text } from '@/ui/text';

type Fields = (ImportField | null)[];

const OPTIONS: Option<ImportField | undefined>[] = [
  { value: undefined, label: 'Leave out' },
  ...IMPORT_FIELDS.map((value) => ({ value, label: IMPORT_FIELD_NAMES[value] })),
];

/** Something in the file on one side, and what it is taken for on the other. */
export function MatchRow(props: { title: string; subtitle: string; children: ReactNode }): ReactNode {
  return (
    <Row wrap gap={8} style={{ paddingHorizontal: 16, paddingVertical: 8 }}>
      <Column style={{ flexGrow: 100, flexBasis: 220, flexShrink: 1 }}>
        <Text strong>{props.title}</Text>
        <Text size="small" colour="muted" numberOfLines={1}>
          {props.subtitle}
        </Text>
      </Column>
      <Column style={{ flexGrow: 1, flexBasis: 280, flexShrink: 1 }}>{props.children}</Column>
    </Row>
  );
}

export function ColumnChoices(props: {
  columns: ImportPreview['columns'];
  fields: Fields;
  onChange(fields: Fields): void;
}): ReactNode {
  const { columns, fields, onChange } = props;
  const items = columns
    .map(({ heading, examples }, at) => ({
      id: String(at),
      at,
      examples,
      title: heading || `Column ${at + 1}`,
    }))
    .filter(({ at, examples }) => columns[at]?.heading || examples.length > 0);
  return (
    <Divided items={items}>
      {({ at, title, examples }) => (
        <MatchRow title={title} subtitle={examples.join(' · ') || 'Empty'}>
          <Select
            label={title}
            options={OPTIONS}
            value={fields[at] ?? undefined}
            filter={fields[at] ? 'on' : 'off'}
            onChange={(chosen) =>
              onChange(fields.map((field, other) => (other === at ? (chosen ?? null) : field)))
            }
          />
        </MatchRow>
      )}
    </Divided>
  );
}
