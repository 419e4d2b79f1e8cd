import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { useColorScheme } from 'react-native';

import { AccountContext, useMember } from '../context/AccountContext';
import { useSession } from '../context/AppContext';
import { useThemeColors } from '../hooks/useThemeColors';
import ProfileSetupScreen from '../screens/auth/ProfileSetupScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import SuspendedScreen from '../screens/auth/SuspendedScreen';
import WelcomeScreen from '../screens/auth/WelcomeScreen';
import BlockedMembersScreen from '../screens/member/BlockedMembersScreen';
import ChatScreen from '../screens/member/ChatScreen';
import EditItemScreen from '../screens/member/EditItemScreen';
import EditProfileScreen from '../screens/member/EditProfileScreen';
import ItemDetailScreen from '../screens/member/ItemDetailScreen';
import WantsScreen from '../screens/member/WantsScreen';
import ModerationScreen from '../screens/moderator/ModerationScreen';
import { createQueryClient } from '../services/queryClient';
import TabNavigator from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();
const SCREEN_OPTIONS = { headerShown: false };

function AuthStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}

function MemberStack() {
  const { status, isProfileComplete, isModerator } = useMember();
  const isActive = status === 'active';

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {!isActive && <Stack.Screen name="Suspended" component={SuspendedScreen} />}
      {isActive && !isProfileComplete && (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
      {isActive && isProfileComplete && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
          <Stack.Screen name="Wants" component={WantsScreen} />
          <Stack.Screen name="EditItem" component={EditItemScreen} />
          <Stack.Screen name="Chat" component={ChatScreen} getId={({ params }) => params.matchId} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
          {isModerator && <Stack.Screen name="Moderation" component={ModerationScreen} />}
        </>
      )}
    </Stack.Navigator>
  );
}

export default function RootNavigator() {
  const isRestoring = useSession((state) => state.isRestoring);
  const account = useSession((state) => state.account);
  const [publicQueryClient] = useState(() => createQueryClient(() => false));
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = useThemeColors();
  const theme = {
    ...baseTheme,
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.surface,
      text: colors.primary,
      border: colors.border,
      notification: colors.accentStrong,
    },
  };

  if (isRestoring) return null;
  return (
    <AccountContext key={account?.memberId} value={account}>
      <QueryClientProvider client={account?.queryClient ?? publicQueryClient}>
        <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
          {account ? <MemberStack /> : <AuthStack />}
        </NavigationContainer>
      </QueryClientProvider>
    </AccountContext>
  );
}
