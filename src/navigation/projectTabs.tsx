import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useIsAdmin } from '../hooks/useActiveProject';
import { AdminHomeScreen } from '../screens/admin/AdminHomeScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SurveyListScreen } from '../screens/surveys/SurveyListScreen';
import { SyncStatusScreen } from '../screens/sync/SyncStatusScreen';
import { TabBar } from './TabBar';

export const projectTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Surveys: SurveyListScreen,
    Map: MapScreen,
    Sync: SyncStatusScreen,
    Admin: { screen: AdminHomeScreen, if: useIsAdmin },
    Settings: SettingsScreen,
  },
});
