import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AddressListScreen } from '../modules/address/screens/address-list/address-list.screen';
import { HubScreen } from '../modules/hub/screens/hub/hub.screen';
import { MapScreen } from '../modules/map/screens/map/map.screen';
import { Icon } from '../shared/components';
import { spacing, typography, useTheme } from '../shared/theme';
import type { TabParamList } from './navigation.types';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 60;

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.link,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.badge,
        tabBarAllowFontScaling: false,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: spacing.xs,
        },
      }}
    >
      <Tab.Screen
        name="Addresses"
        component={AddressListScreen}
        options={createTabOptions(t('common.tabs.addresses'), 'home')}
      />
      <Tab.Screen
        name="Map"
        component={MapScreen}
        options={createTabOptions(t('common.tabs.map'), 'map')}
      />
      <Tab.Screen
        name="Hub"
        component={HubScreen}
        options={createTabOptions(t('common.tabs.hub'), 'people')}
      />
    </Tab.Navigator>
  );
}

function createTabOptions(
  title: string,
  icon: 'home' | 'map' | 'people',
): BottomTabNavigationOptions {
  return {
    title,
    // The default label on iOS includes English words.
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'link' : 'textMuted'}
      />
    ),
  };
}
