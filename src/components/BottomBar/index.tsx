import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { use, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { KeyboardVisibilityContext } from '@/contexts/keyboard-visibility-context';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

export const TABS_BY_ROUTE_NAME: Record<string, { title: string; icon: IconName; selectedIcon: IconName }> = {
  index: { title: 'Home', icon: 'home-outline', selectedIcon: 'home' },
  messages: { title: 'Messages', icon: 'chatbubbles-outline', selectedIcon: 'chatbubbles' },
  news: { title: 'News', icon: 'newspaper-outline', selectedIcon: 'newspaper' },
  settings: { title: 'Settings', icon: 'settings-outline', selectedIcon: 'settings' },
};

export function BottomBar({ state, navigateToTab, insets }: BottomTabBarProps): ReactElement | null {
  const isKeyboardVisible = use(KeyboardVisibilityContext);
  if (isKeyboardVisible) return null;

  return (
    <View
      role="tablist"
      className="flex-row border-t-2 border-accent bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const { title, icon, selectedIcon } = TABS_BY_ROUTE_NAME[route.name];
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            className="flex-1 items-center gap-0.5 py-2"
            onPress={() => navigateToTab(route.key)}
          >
            <Icon
              name={isSelected ? selectedIcon : icon}
              size={24}
              color={isSelected ? 'accentText' : 'muted'}
            />
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              className={`text-xs ${isSelected ? 'text-accentText' : 'text-muted'}`}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
