import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { RegisterScreen } from '../screens/auth/RegisterScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { inviteEntryScreens } from './groups/inviteEntryScreens';

const navigator = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Welcome: WelcomeScreen,
    ...inviteEntryScreens,
    RedeemInvite: RegisterScreen,
    SignIn: SignInScreen,
  },
});

export type SignedOutParamList = StaticParamList<typeof navigator>;

export const SignedOutStack = navigator.getComponent();
