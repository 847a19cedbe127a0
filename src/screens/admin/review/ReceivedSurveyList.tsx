import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReviewQuery } from '../../../api/review';
import type { Survey } from '../../../api/types';
import { ScreenList } from '../../../components/layout';
import { useRefreshControl } from '../../../components/layout/useRefreshControl';
import { SurveyCard } from '../../../components/SurveyCard';
import { AppText, Notice, QueryContent, SkeletonList } from '../../../components/ui';
import { getErrorMessage } from '../../../core/errorMessages';
import { formatRecency } from '../../../core/formatting/dates';
import { formatCount } from '../../../core/formatting/quantities';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { spacing } from '../../../theme';
import { StaleDataNotice } from '../components/StaleDataNotice';
import { useServerForms } from '../hooks/useProjectResources';
import { type SurveySearch, useSurveySearch } from './useSurveySearch';

function ResultCount({ search }: { search: SurveySearch }): ReactElement {
  const total = search.data?.pages[0]?.total ?? 0;
  return (
    <>
      <StaleDataNotice query={search} isListHeader />
      {total > 0 && (
        <AppText
          variant="detailStrong"
          color="secondaryText"
          aria-live="polite"
          style={styles.resultCount}
        >
          {formatCount(total, 'survey')}
        </AppText>
      )}
    </>
  );
}

function NextPageStatus({ search }: { search: SurveySearch }): ReactElement | null {
  if (!search.hasNextPage) {
    return null;
  }
  const retry = { label: 'Try again', onPress: () => void search.fetchNextPage() };
  return (
    <View style={styles.footer}>
      {search.isFetchNextPageError ? (
        <Notice
          tone="warning"
          title="Older surveys didn’t load"
          message={getErrorMessage(search.error)}
          action={retry}
        />
      ) : (
        <SkeletonList rowCount={1} />
      )}
    </View>
  );
}

interface ReceivedSurveyListProps {
  filter: ReviewQuery;
  emptyState: ReactElement;
}

/** The server's surveys that match `filter`, loaded a page at a time. */
export function ReceivedSurveyList({ filter, emptyState }: ReceivedSurveyListProps): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const forms = useServerForms().data;
  const search = useSurveySearch(filter);
  const refreshControl = useRefreshControl(search.refetch);

  function handleEndReached(): void {
    if (search.hasNextPage && !search.isFetchingNextPage) {
      void search.fetchNextPage();
    }
  }

  function renderSurvey({ item: survey }: { item: Survey }): ReactElement {
    const { id: surveyId, siteLabel, attachments } = survey;
    return (
      <SurveyCard
        siteLabel={siteLabel}
        formName={forms?.find(({ id }) => id === survey.formId)?.name ?? 'Survey'}
        timeText={formatRecency(survey.receivedAt, now)}
        status={survey.status}
        badge={{ icon: 'account-outline', label: survey.authorName }}
        coverPhoto={
          attachments.find(({ kind, remoteUrl }) => kind === 'photo' && remoteUrl) ?? null
        }
        rejectionReason={survey.rejection?.reason}
        onPress={() => navigation.navigate('ReviewSurvey', { surveyId, siteLabel })}
      />
    );
  }

  return (
    <ScreenList
      // A new filter starts at the top of its results.
      key={JSON.stringify(filter)}
      data={search.data?.pages.flatMap((page) => page.items)}
      keyExtractor={(survey) => survey.id}
      renderItem={renderSurvey}
      ListHeaderComponent={<ResultCount search={search} />}
      ListEmptyComponent={<QueryContent query={search}>{() => emptyState}</QueryContent>}
      ListFooterComponent={<NextPageStatus search={search} />}
      refreshControl={refreshControl}
      onEndReached={handleEndReached}
    />
  );
}

const styles = StyleSheet.create({
  resultCount: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md },
});
