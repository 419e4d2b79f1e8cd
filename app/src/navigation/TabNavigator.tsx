import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Common';
import { FONT_SIZES, TOUCH_TARGET_SIZE } from '../config/theme';
import { useCameraShortcut, useDraftRecovery } from '../hooks/useListing';
import { useMatchAnnouncements } from '../hooks/useMatchAnnouncements';
import { useMatchSummary } from '../hooks/useMatchSummary';
import { useMatchSync } from '../hooks/useMatchSync';
import { usePushNotifications } from '../hooks/usePushNotifications';
import { useThemeColors } from '../hooks/useThemeColors';
import DeckScreen from '../screens/member/DeckScreen';
import MatchesScreen from '../screens/member/MatchesScreen';
import MyItemsScreen from '../screens/member/MyItemsScreen';
import NewListingScreen from '../screens/member/NewListingScreen';
import SettingsScreen from '../screens/member/SettingsScreen';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();
const TAB_BAR_HEIGHT = 56;
const MAX_BADGE_COUNT = 99;

function createTabOptions(
  title: string,
  icon: 'albums' | 'grid' | 'chatbubbles' | 'settings',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'accent' : 'inactive'}
      />
    ),
  };
}

const NEW_LISTING_OPTIONS: BottomTabNavigationOptions = {
  title: 'New listing',
  tabBarAccessibilityLabel: 'New listing',
  tabBarLabel: () => null,
  tabBarIconStyle: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  tabBarIcon: ({ focused }) => (
    <View
      className={`h-touch w-touch items-center justify-center rounded-full ${focused ? 'bg-accent-strong' : 'bg-accent'}`}
    >
      <Icon name="camera" size={24} color="white" />
    </View>
  ),
};

export default function TabNavigator() {
  useMatchSync();
  useMatchAnnouncements();
  usePushNotifications();
  useDraftRecovery();
  const openCamera = useCameraShortcut();
  const badgeCount = useMatchSummary()?.badgeCount ?? 0;
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.inactive,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...FONT_SIZES.caption, fontFamily: 'System', fontWeight: '500' },
        tabBarBadgeStyle: { fontFamily: 'System', fontWeight: '600', color: colors.white },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen name="Deck" component={DeckScreen} options={createTabOptions('Deck', 'albums')} />
      <Tab.Screen
        name="MyItems"
        component={MyItemsScreen}
        options={createTabOptions('My items', 'grid')}
      />
      <Tab.Screen
        name="NewListing"
        component={NewListingScreen}
        options={NEW_LISTING_OPTIONS}
        listeners={{ tabPress: openCamera }}
      />
      <Tab.Screen
        name="Matches"
        component={MatchesScreen}
        options={{
          ...createTabOptions('Matches', 'chatbubbles'),
          ...(badgeCount > 0 && {
            tabBarBadge: badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount,
            tabBarAccessibilityLabel: `Matches, ${badgeCount} new`,
          }),
        }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', 'settings')}
      />
    </Tab.Navigator>
  );
}
