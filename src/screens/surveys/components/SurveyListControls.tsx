import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Notice, SegmentedControl } from '../../../components/ui';
import { SURVEY_STATUSES } from '../../../core/surveys/survey';
import { useActiveProject } from '../../../hooks/useActiveProject';
import { useUserServices } from '../../../hooks/useServices';
import { spacing } from '../../../theme';
import { LayerDownloadPrompt } from '../../layers/components/LayerDownloadPrompt';
import { useStatusCounts } from '../hooks/useSurveyList';
import { StatusCountCard } from './StatusCountCard';

const SCOPE_OPTIONS = [
  { value: 'mine', label: 'Mine' },
  { value: 'project', label: 'All project' },
] as const;

export function SurveyListControls(): ReactElement {
  const navigation = useNavigation();
  const project = useActiveProject();
  const { surveyFilterStore } = useUserServices();
  const filters = useStore(surveyFilterStore);
  const counts = useStatusCounts();

  return (
    <View style={styles.controls}>
      {project.isMember ? (
        <LayerDownloadPrompt />
      ) : (
        <Notice
          tone="warning"
          icon="account-off-outline"
          title="You’re no longer in this project"
          message="Your own surveys are safe on this phone. Any that are waiting will upload if you’re invited back."
          action={{ label: 'Enter invite code', onPress: () => navigation.navigate('InviteCode') }}
        />
      )}
      <SegmentedControl
        accessibilityLabel="Whose surveys"
        options={SCOPE_OPTIONS}
        value={filters.scope}
        onChange={(scope) => surveyFilterStore.setState({ scope })}
      />
      <View style={styles.countCards}>
        {SURVEY_STATUSES.map((status) => (
          <StatusCountCard
            key={status}
            status={status}
            surveyCount={counts?.[status] ?? 0}
            isSelected={filters.status === status}
            onPress={() =>
              surveyFilterStore.setState({ status: filters.status === status ? null : status })
            }
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingBottom: spacing.md },
  countCards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
