import { type ReactElement, useEffect, useState } from 'react';

import { Screen, StackHeader } from '../../../components/layout';
import { SearchField, StateMessage } from '../../../components/ui';
import { ReceivedSurveyList } from './ReceivedSurveyList';
import { ReviewFilterBar, type ReviewFilters } from './ReviewFilterBar';

const SEARCH_DEBOUNCE_MS = 300;
const NO_FILTERS: ReviewFilters = { formId: null, status: null, authorId: null };

export function ReviewListScreen(): ReactElement {
  const [filters, setFilters] = useState(NO_FILTERS);
  const [searchText, setSearchText] = useState('');
  const [search, setSearch] = useState<string | null>(null);
  const filter = { ...filters, search };

  useEffect(() => {
    const timer = setTimeout(() => setSearch(searchText.trim() || null), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchText]);

  function handleClear(): void {
    setFilters(NO_FILTERS);
    setSearchText('');
    setSearch(null);
  }

  const emptyState = Object.values(filter).some((value) => value !== null) ? (
    <StateMessage
      icon="magnify"
      title="No surveys match"
      message="Try other words, or clear the filters."
      secondaryAction={{ label: 'Clear filters', onPress: handleClear }}
    />
  ) : (
    <StateMessage
      icon="clipboard-search-outline"
      title="No surveys received yet"
      message="They arrive here when your crew submits them and has signal."
    />
  );

  return (
    <Screen>
      <StackHeader title="Review surveys">
        <SearchField placeholder="Site or person" value={searchText} onChangeText={setSearchText} />
        <ReviewFilterBar filters={filters} onChange={setFilters} />
      </StackHeader>
      <ReceivedSurveyList filter={filter} emptyState={emptyState} />
    </Screen>
  );
}
