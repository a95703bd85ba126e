import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Column, Row } from './layout';
import { SearchBox } from './search-box';

/** A search box with filters beside it, or sliding under it where there is no room. */
export function SearchBar({
  children,
  ...search
}: ComponentProps<typeof SearchBox> & { children: ReactNode }): ReactNode {
  return (
    <Row wrap>
      <Column style={{ flexGrow: 1, flexBasis: 260 }}>
        <SearchBox {...search} />
      </Column>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={{ flexGrow: 0 }}
      >
        {children}
      </ScrollView>
    </Row>
  );
}
