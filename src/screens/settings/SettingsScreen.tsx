import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Screen, ScreenBody, TabHeader } from '../../components/layout';
import { ProjectSwitcherSheet } from '../../components/ProjectSwitcherSheet';
import {
  AppText,
  IconTile,
  InitialsAvatar,
  ListCard,
  ListRow,
  SectionTitle,
} from '../../components/ui';
import { ROLE_LABELS } from '../../core/formatting/text';
import { useActiveProject } from '../../hooks/useActiveProject';
import { useUserServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { StorageCard } from '../photos/components/StorageCard';
import { SignOutRow } from './components/SignOutRow';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { user } = useUserServices();
  const project = useActiveProject();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenBody>
        <ListCard>
          <ListRow
            title={user.name}
            detail={user.email}
            leading={<InitialsAvatar name={user.name} size={56} />}
          />
        </ListCard>

        <SectionTitle title="Project" />
        <ListCard>
          <ListRow
            title="Switch or join a project"
            detail={`${project.name} · ${project.isMember ? ROLE_LABELS[project.role] : 'Access removed'}`}
            leading={<IconTile icon="swap-horizontal" />}
            onPress={() => setIsSwitcherOpen(true)}
          />
          <ListRow
            title="Layer downloads"
            detail="Map layers for use with no signal"
            leading={<IconTile icon="layers-outline" />}
            onPress={() => navigation.navigate('LayerDownloads')}
          />
        </ListCard>

        <SectionTitle title="Storage" />
        <StorageCard />

        <SectionTitle title="Account" />
        <ListCard>
          <ListRow
            title="Change password"
            leading={<IconTile icon="lock-outline" />}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <SignOutRow />
        </ListCard>

        <AppText variant="caption" color="secondaryText" style={styles.version}>
          Banksia {Constants.expoConfig?.version}
        </AppText>
      </ScreenBody>
      {isSwitcherOpen && <ProjectSwitcherSheet onClose={() => setIsSwitcherOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: spacing.sm, textAlign: 'center' },
});
