import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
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
  const { dark, reducedMotion } = useTheme();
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
