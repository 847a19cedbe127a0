import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { JoinProjectScreen } from '../screens/auth/JoinProjectScreen';
import { NoProjectScreen } from '../screens/auth/NoProjectScreen';
import { inviteEntryScreens } from './groups/inviteEntryScreens';

/** Shown between sign-in and the first pull, and to a user who belongs to no project. */
export const NoProjectStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: { NoProject: NoProjectScreen, ...inviteEntryScreens, RedeemInvite: JoinProjectScreen },
}).getComponent();
