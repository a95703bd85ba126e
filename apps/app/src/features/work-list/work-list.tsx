import type { WorkFilters, WorkSummary } from '@portal/contract';
import { londonDate } from '@portal/domain';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useId, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { useList, useRead } from '@/state/requests';
import { Button } from '@/ui/button';
import { Card, Column, Divider, Row } from '@/ui/layout';
import { Loaded } from '@/ui/states';
import { Heading } from '@/ui/text';
import { useColours, useWidth } from '@/ui/theme';
import { DownloadButton } from '../documents/download';
import { FilterBar } from './filter-bar';
import { ListHeading } from './list-heading';
import { NoWork } from './no-work';
import { SelectionBar } from './selection-bar';
import { StageFilter } from './stage-filter';
import { useSelection } from './use-selection';
import { isFiltered, NO_FILTERS, useWorkFilters } from './use-work-filters';
import { CHART_HEIGHT, WeeksChart } from './weeks-chart';
import { WorkRow } from './work-row';

/** The last figures stay while the next load, so that the chart does not blink. */
function useSummary({ sort, ...query }: WorkFilters): WorkSummary | undefined {
  const { data, error } = useRead('summariseWork', { query });
  const [last, setLast] = useState(data);
  if (data && data !== last) setLast(data);
  return data ?? (error ? undefined : last);
}

/** The whole screen scrolls as one, so that the rows get all of its height. */
export function WorkList({ title, prompts }: { title: string; prompts: ReactNode }): ReactNode {
  const { isWide } = useWidth();
  const colours = useColours();
  const listId = useId();
  const isFocused = useIsFocused();
  const [filters, change] = useWorkFilters();
  const work = useList('listWork', { query: filters });
  const summary = useSummary(filters);
  const rows = work.data ?? [];
  const isNothingOpen = work.data?.length === 0 && !isFiltered(filters);
  const hasClients = useRead('countEntities', isNothingOpen ? {} : null).data?.all !== 0;
  const selection = useSelection(rows, filters);
  const latestSelection = useRef(selection);
  latestSelection.current = selection;
  const today = summary?.today ?? londonDate(new Date());
  // The search box keeps its own text, so it starts afresh when the search is cleared from outside.
  const [freshStarts, setFreshStarts] = useState(0);

  function showOnly(only: WorkFilters): void {
    change({ ...NO_FILTERS, ...only });
    if (filters.search) setFreshStarts(freshStarts + 1);
  }

  const january = summary && summary.january.count > 0 && (
    <Button
      kind="primary"
      label="Who is still outstanding for 31 January?"
      onPress={() => showOnly({ type: 'self_assessment', action: 'tax_return', to: summary.january.dueDate })}
    />
  );
  const header = (
    <>
      <Column gap={12} style={{ padding: isWide ? 32 : 16, paddingTop: isWide ? 24 : 12, paddingBottom: 12 }}>
        <Row wrap gap={8}>
          <Heading level={1} style={{ flexGrow: 1 }}>
            {title}
          </Heading>
          {isFiltered(filters) && (
            <Button
              kind="plain"
              label={isWide ? 'Clear filters' : 'Clear'}
              fullLabel="Clear filters"
              onPress={() => showOnly({})}
            />
          )}
          {hasClients && (
            <DownloadButton
              label={isWide ? 'Export CSV' : 'CSV'}
              fullLabel="Export CSV"
              route="exportWork"
              input={{ query: filters }}
              fileName={`Work list ${today}.csv`}
            />
          )}
          {january && <Column style={!isWide && { width: '100%' }}>{january}</Column>}
        </Row>
        {prompts}
        {hasClients && (
          <Card>
            <Column style={{ margin: 4, minHeight: CHART_HEIGHT }}>
              {summary && <WeeksChart summary={summary} filters={filters} onChange={change} />}
            </Column>
            <Divider />
            <StageFilter
              counts={summary?.stages}
              value={filters.stage}
              onChange={(stage) => change({ stage })}
            />
          </Card>
        )}
        {hasClients && <FilterBar key={freshStarts} filters={filters} today={today} onChange={change} />}
      </Column>
      {work.data?.length !== 0 && (
        <ListHeading summary={summary} filters={filters} selection={selection} onChange={change} />
      )}
    </>
  );

  return (
    <Column flex={1} style={{ backgroundColor: colours.page }}>
      {/* Not FlashList, which in a browser loses its place whenever a deadline opens over it. */}
      <FlatList
        data={rows}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <WorkRow
            item={item}
            listId={listId}
            index={index}
            today={today}
            isChosen={selection.chosen.has(item.id)}
            selection={latestSelection}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Loaded from={work}>{() => <NoWork filters={filters} onClear={() => showOnly({})} />}</Loaded>
        }
        initialNumToRender={10}
        maxToRenderPerBatch={4}
        updateCellsBatchingPeriod={16}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={isWide ? 'none' : 'on-drag'}
        onEndReached={isFocused ? work.loadMore : undefined}
        onEndReachedThreshold={2}
      />
      <SelectionBar selection={selection} total={summary?.total ?? 0} isFiled={filters.stage === 'filed'} />
    </Column>
  );
}
