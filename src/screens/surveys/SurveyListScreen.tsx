import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner, Screen, ScreenList, useSyncRefreshControl } from '../../components/layout';
import { FloatingButton, QueryContent } from '../../components/ui';
import type { SurveySummary } from '../../database/repositories/surveyList';
import { useActiveProject } from '../../hooks/useActiveProject';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { contentColumn } from '../../theme';
import { EmptySurveyList } from './components/EmptySurveyList';
import { FormPickerSheet } from './components/FormPickerSheet';
import { SurveyListControls } from './components/SurveyListControls';
import { SurveyListHeader } from './components/SurveyListHeader';
import { SurveyMenu } from './components/SurveyMenu';
import { SurveyRow } from './components/SurveyRow';
import { useSurveyList } from './hooks/useSurveyList';

export function SurveyListScreen(): ReactElement {
  const project = useActiveProject();
  const now = useCurrentTime();
  const { query, loadNextPage } = useSurveyList();
  const refreshControl = useSyncRefreshControl();
  const [isFormPickerOpen, setIsFormPickerOpen] = useState(false);
  const [menuSurvey, setMenuSurvey] = useState<SurveySummary | null>(null);

  return (
    <Screen>
      <SurveyListHeader />
      <OfflineBanner />
      <View style={styles.body}>
        <ScreenList
          data={query.data}
          keyExtractor={(survey) => survey.id}
          renderItem={({ item }) => (
            <SurveyRow survey={item} now={now} onOpenMenu={setMenuSurvey} />
          )}
          ListHeaderComponent={SurveyListControls}
          ListEmptyComponent={
            <QueryContent query={query}>{() => <EmptySurveyList />}</QueryContent>
          }
          refreshControl={refreshControl}
          onEndReached={loadNextPage}
        />
        {project.isMember && (
          <FloatingButton label="New" onPress={() => setIsFormPickerOpen(true)} />
        )}
      </View>
      {isFormPickerOpen && <FormPickerSheet onClose={() => setIsFormPickerOpen(false)} />}
      <SurveyMenu survey={menuSurvey} onClose={() => setMenuSurvey(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { ...contentColumn, flex: 1 },
});
