import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useBottomPadding } from '@/components/useBottomPadding';
import { colors } from '@/theme/colors';

const MIN_BOTTOM_PADDING = 8;
// iOS has no trait for `tab` or `tablist`. VoiceOver reads the buttons of a `tabbar` as tabs.
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabButtonProps extends Pick<BottomTabBarProps, 'state' | 'navigation'> {
  routeName: string;
  label: string;
  icon: LucideIcon;
}

function TabButton({ state, navigation, routeName, label, icon: Icon }: TabButtonProps): ReactElement {
  const selectedRoute = state.routes[state.index];
  const isSelected = selectedRoute?.name === routeName;
  const color = isSelected ? colors.accent : colors.secondary;

  function selectTab(): void {
    // `useScrollToTop` listens for this event.
    if (isSelected) navigation.emit({ type: 'tabPress', target: selectedRoute.key, canPreventDefault: true });
    else navigation.navigate(routeName);
  }

  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isSelected}
      onPress={selectTab}
      className="flex-1 items-center justify-center gap-1"
    >
      <Icon size={22} color={color} />
      <AppText variant="micro" style={{ color }}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const paddingBottom = useBottomPadding(MIN_BOTTOM_PADDING);
  return (
    <View
      accessibilityRole={BAR_ROLE}
      className="flex-row border-t border-border bg-background pt-2"
      style={{ paddingBottom }}
    >
      <TabButton state={state} navigation={navigation} routeName="index" label="Projects" icon={Layers} />
      <Touchable
        aria-label="Add project"
        onPress={() => router.navigate('/new-project')}
        className="h-[52px] w-[52px] items-center justify-center rounded-full bg-accent"
      >
        <Plus size={26} color={colors.onAccent} />
      </Touchable>
      <TabButton
        state={state}
        navigation={navigation}
        routeName="settings"
        label="Settings"
        icon={Settings}
      />
    </View>
  );
}
