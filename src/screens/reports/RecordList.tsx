import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { layoutStyles } from '../../components';
import type { RecordQuery } from '../../services/history';
import { RecordRow } from './RecordRow';
import { useRecordPages } from './useRecordPages';

interface RecordListProps {
  query: Omit<RecordQuery, 'cursor'>;
  revision: number;
  header: ReactElement;
  emptyMessage: ReactElement;
}

/** Holds the loaded pages, so that loading one does not render the header. */
export function RecordList({
  query,
  revision,
  header,
  emptyMessage,
}: RecordListProps): ReactElement {
  const { records, loadNextPage } = useRecordPages(query, revision);
  const hasDayHeaders = query.rangeStart !== query.rangeEnd;
  return (
    <FlatList
      data={records}
      renderItem={({ item, index }) => (
        <RecordRow
          record={item}
          hasDayHeader={
            hasDayHeaders && item.localDay !== records[index - 1]?.localDay
          }
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyMessage}
      onEndReached={loadNextPage}
      initialNumToRender={5}
      maxToRenderPerBatch={5}
      windowSize={5}
      contentContainerStyle={[
        layoutStyles.content,
        layoutStyles.tabContent,
        layoutStyles.grow,
      ]}
    />
  );
}
