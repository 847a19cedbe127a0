import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useIsAdmin } from '../hooks/useActiveProject';
import { JoinProjectScreen } from '../screens/auth/JoinProjectScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { adminLayerScreens } from './groups/adminLayerScreens';
import { adminScreens } from './groups/adminScreens';
import { formBuilderScreens } from './groups/formBuilderScreens';
import { inviteEntryScreens } from './groups/inviteEntryScreens';
import { mapScreens } from './groups/mapScreens';
import { photoScreens } from './groups/photoScreens';
import { wizardScreens } from './groups/wizardScreens';
import { projectTabs } from './projectTabs';

const navigator = createNativeStackNavigator({
  // By default, iOS 26 goes back on a swipe from anywhere, which competes with panning a map.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  screens: {
    Tabs: projectTabs,
    ...wizardScreens,
    ...photoScreens,
    ...mapScreens,
    ...inviteEntryScreens,
    RedeemInvite: JoinProjectScreen,
    ChangePassword: ChangePasswordScreen,
  },
  groups: {
    AdminOnly: {
      if: useIsAdmin,
      screens: { ...adminScreens, ...adminLayerScreens, ...formBuilderScreens },
    },
  },
});

export type ProjectParamList = StaticParamList<typeof navigator>;

export const ProjectStack = navigator.getComponent();
