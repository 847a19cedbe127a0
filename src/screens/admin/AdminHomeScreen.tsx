import { useNavigation } from '@react-navigation/native';
import { startOfDay } from 'date-fns/startOfDay';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { fetchProjectOverview } from '../../api/projects';
import { Screen, ScreenBody, TabHeader } from '../../components/layout';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import { ProjectSwitcherSheet } from '../../components/ProjectSwitcherSheet';
import { Button, QueryContent } from '../../components/ui';
import { useActiveProject } from '../../hooks/useActiveProject';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { spacing } from '../../theme';
import { AdminMenu } from './components/AdminMenu';
import { CountCard } from './components/CountCard';
import { SetupPrompt } from './components/SetupPrompt';
import { StaleDataNotice } from './components/StaleDataNotice';
import { LIVE_REFETCH_INTERVAL_MS, useAdminQuery } from './hooks/useAdminQuery';

export function AdminHomeScreen(): ReactElement {
  const navigation = useNavigation();
  const project = useActiveProject();
  const todayStartsAt = startOfDay(useCurrentTime()).toISOString();
  const overviewQuery = useAdminQuery({
    queryKey: ['overview', todayStartsAt],
    fetchData: (api, projectId) => fetchProjectOverview(api, projectId, todayStartsAt),
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
  const refreshControl = useRefreshControl(overviewQuery.refetch);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  function handleOpenToday(): void {
    navigation.navigate('MatchingSurveys', {
      title: 'Received today',
      subtitle: project.name,
      filter: { receivedFrom: todayStartsAt },
    });
  }

  return (
    <Screen>
      <TabHeader
        title="Admin"
        subtitle={project.name}
        action={
          <Button
            variant="text"
            label="Switch project"
            onPress={() => setIsSwitcherOpen(true)}
            style={styles.switchButton}
          />
        }
      />
      <ScreenBody refreshControl={refreshControl}>
        <StaleDataNotice query={overviewQuery} />
        <QueryContent query={overviewQuery}>
          {(overview) => (
            <>
              <SetupPrompt overview={overview} />
              <View style={styles.countCards}>
                <CountCard
                  icon="clipboard-check"
                  tone="success"
                  label="Surveys received"
                  count={overview.surveyCount}
                  onPress={() => navigation.navigate('ReviewList')}
                />
                <CountCard
                  icon="calendar-today"
                  tone="info"
                  label="Received today"
                  count={overview.receivedTodayCount}
                  onPress={handleOpenToday}
                />
              </View>
              <AdminMenu overview={overview} />
            </>
          )}
        </QueryContent>
      </ScreenBody>
      {isSwitcherOpen && <ProjectSwitcherSheet onClose={() => setIsSwitcherOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  switchButton: { maxWidth: '50%', marginRight: -spacing.xs },
  countCards: { flexDirection: 'row', gap: spacing.md },
});
