import { Tabs } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { space } from '@/theme';

const TABS = [
  { route: 'index', name: 'home', icon: 'home' },
  { route: 'drives', name: 'drives', icon: 'car' },
  { route: 'league', name: 'league', icon: 'trophy' },
  { route: 'friends', name: 'friends', icon: 'people' },
  { route: 'settings', name: 'settings', icon: 'settings' },
] as const;

const BAR_HEIGHT = space.xxl + space.sm + space.xs;

export default function TabsLayout() {
  const { palette, words } = useAppearance();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: palette.page },
        tabBarActiveTintColor: palette.accentInk,
        tabBarInactiveTintColor: palette.softInk,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom, backgroundColor: palette.bar, borderColor: palette.line },
        tabBarLabel: ({ children, focused }) => (
          <Txt size="caption" ink={focused ? 'accentInk' : 'softInk'} numberOfLines={1} maxScale={1}>
            {children}
          </Txt>
        ),
      }}
    >
      {TABS.map(({ route, name, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: words.common.tabs[name],
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size="lg" color={color} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
