import type { ReactNode } from 'react';
import { Column } from './layout';
import { ListRow } from './list-row';
import { SearchBox } from './search-box';
import { SectionNote } from './section';
import { Sheet } from './sheet';
import { type Loadable, Loaded } from './states';
import { useWidth } from './theme';

interface PickerSheetProps<Item> {
  title: string;
  list: Loadable<Item[]> & { hasMore: boolean };
  /** Items that are already chosen. */
  exceptIds: readonly string[];
  rowFor(item: Item): { title: string; subtitle: string; leading: ReactNode };
  footer?: ReactNode;
  onSearch(text: string): void;
  onPick(item: Item): void;
  onClose(): void;
}

/** Chooses one item from a searched list. */
export function PickerSheet<Item extends { id: string }>(props: PickerSheetProps<Item>): ReactNode {
  const { isWide } = useWidth();

  function rows(items: Item[]): ReactNode {
    const offered = items.filter((item) => !props.exceptIds.includes(item.id));
    if (offered.length === 0 && !props.list.hasMore) {
      return (
        <SectionNote>{items.length > 0 ? 'Every match is chosen already.' : 'Nothing matches.'}</SectionNote>
      );
    }
    return offered.map((item) => (
      <ListRow
        key={item.id}
        {...props.rowFor(item)}
        onPress={() => {
          props.onClose();
          props.onPick(item);
        }}
      />
    ));
  }

  return (
    <Sheet title={props.title} onClose={props.onClose} footer={props.footer} isFlush>
      <Column style={{ paddingHorizontal: 16, paddingTop: 4, paddingBottom: 8 }}>
        <SearchBox label="Search" onSearch={props.onSearch} autoFocus={isWide} />
      </Column>
      <Loaded from={props.list}>{rows}</Loaded>
      {props.list.hasMore && <SectionNote>Search to find more.</SectionNote>}
    </Sheet>
  );
}
