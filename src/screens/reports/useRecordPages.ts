import { useState } from 'react';
import { useServices } from '../../hooks';
import type { RecordPage, RecordQuery } from '../../services/history';
import type { CheckRecord } from '../../types';

interface RecordPages {
  records: CheckRecord[];
  loadNextPage: () => void;
}

/** Starts from the first page when `query` or the history's `revision` changes. */
export function useRecordPages(
  query: Omit<RecordQuery, 'cursor'>,
  revision: number,
): RecordPages {
  const { history } = useServices();
  const key = [query.rangeStart, query.rangeEnd, query.filter, revision].join();

  function loadFirstPage(): RecordPage & { key: string } {
    return { key, ...history.getRecordPage(query) };
  }

  const [loaded, setLoaded] = useState(loadFirstPage);
  if (loaded.key !== key) {
    setLoaded(loadFirstPage());
  }

  function loadNextPage(): void {
    if (loaded.nextCursor) {
      const page = history.getRecordPage({
        ...query,
        cursor: loaded.nextCursor,
      });
      setLoaded({
        key,
        records: [...loaded.records, ...page.records],
        nextCursor: page.nextCursor,
      });
    }
  }

  return { records: loaded.records, loadNextPage };
}
