import { Tabs } from 'expo-router/js-tabs';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { TABS } from './tabs';
import { Icon } from './ui/Icon';
import { useColors } from './ui/use-appearance';
import { useLanguage } from './use-language';

export function TabLayout(): ReactNode {
  const colors = useColors();
  const language = useLanguage();
  return (
    <>
      {/* The header behind the status bar is dark blue in both themes. */}
      <StatusBar style="light" />
      <Tabs
        screenOptions={{
          headerShown: false,
          sceneStyle: { backgroundColor: colors.background },
          tabBarActiveTintColor: colors.tint,
          tabBarInactiveTintColor: colors.secondaryText,
          // The default line is too short for the circumflex of a capital Î.
          tabBarLabelStyle: { lineHeight: 18, marginVertical: -3 },
          tabBarStyle: { backgroundColor: colors.panel, borderColor: colors.hairline },
        }}
      >
        {Object.values(TABS).map((tab) => (
          <Tabs.Screen
            key={tab.route}
            name={tab.route}
            options={{
              title: tab.title[language],
              tabBarIcon: ({ color, focused }) => (
                <Icon name={focused ? `${tab.icon}.fill` : tab.icon} color={color} />
              ),
            }}
          />
        ))}
      </Tabs>
    </>
  );
}
