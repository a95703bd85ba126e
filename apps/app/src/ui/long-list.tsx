import { FlashList } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { Card, Divider } from './layout';
import { type Loadable, Loaded } from './states';
import { useWidth } from './theme';

/** What a phone has by default. A browser's is twice that, which doubles the rows of a first draw. */
const DRAW_DISTANCE_PX = 250;

interface LongListProps<Item> {
  list: Loadable<Item[]> & { loadMore(): void };
  /** Stays above the rows, as a table's column names do. */
  header?: ReactNode;
  empty: ReactNode;
  /** Changes when the list shows a new search, which starts it from the top. */
  searchKey: string;
  /** For rows with nothing to focus, which the keyboard could not otherwise scroll. */
  hasPlainRows?: boolean;
  /** It is called for every mounted row whenever the list is drawn, so the row should be a `memo`. */
  children(item: Item): React.JSX.Element;
}

/** The search that these items answer. The last results stay while the next load, and are not worth mounting again. */
function useAnsweredKey(items: unknown, searchKey: string): string {
  const [answered, setAnswered] = useState({ items, searchKey });
  if (answered.items !== items) setAnswered({ items, searchKey });
  return answered.searchKey;
}

/** A list of any length that fills the rest of a screen. Only the rows in view are mounted. */
export function LongList<Item extends { id: string }>({
  list,
  header,
  empty,
  searchKey,
  hasPlainRows,
  children,
}: LongListProps<Item>): ReactNode {
  const { isWide } = useWidth();
  const answeredKey = useAnsweredKey(list.data, searchKey);
  // In a browser a covered screen has no size, so FlashList would fetch and mount every row to fill it.
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  if (isCovered) return null;
  const toEdges = { marginHorizontal: -17, borderRadius: 0, borderBottomWidth: 0 };
  return (
    <Card flex={1} style={!isWide && toEdges}>
      <Loaded from={list}>
        {(items) =>
          items.length === 0 ? (
            empty
          ) : (
            <>
              {header}
              <FlashList
                key={answeredKey}
                data={items}
                keyExtractor={(item) => item.id}
                renderItem={({ item }) => children(item)}
                ItemSeparatorComponent={Divider}
                maintainVisibleContentPosition={{ disabled: true }}
                drawDistance={DRAW_DISTANCE_PX}
                keyboardShouldPersistTaps="handled"
                nestedScrollEnabled
                tabIndex={hasPlainRows ? 0 : undefined}
                keyboardDismissMode={isWide ? 'none' : 'on-drag'}
                onEndReached={list.loadMore}
                onEndReachedThreshold={2}
              />
            </>
          )
        }
      </Loaded>
    </Card>
  );
}
