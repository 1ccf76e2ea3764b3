import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { usePhone } from '../hooks/usePhone';
import { useTheme } from '../theme';
import type { ScreenProps, StackRoutes } from './routes';

export type Screens = { [Name in keyof StackRoutes]?: ComponentType<ScreenProps<Name>> };

const Stack = createNativeStackNavigator();

/** A stack that opens on the first of its screens. */
export default function Navigator({
  screens,
  initialState,
}: {
  screens: Screens;
  initialState?: InitialState;
}): ReactNode {
  const { t } = useTranslation();
  const { dark, reducedMotion } = useTheme();
  const { reach } = useStore(usePhone().network);
  // Said here, since every screen of the stack has a banner.
  useAnnouncement(reach === 'online' ? undefined : t(`common.network.${reach}`));
  return (
    <NavigationContainer
      theme={dark ? DarkTheme : DefaultTheme}
      initialState={initialState}
      documentTitle={{ formatter: (_, route) => `Lonsira · ${route?.name}` }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          freezeOnBlur: true,
          animation: reducedMotion ? 'none' : 'default',
        }}
      >
        {Object.entries(screens).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
