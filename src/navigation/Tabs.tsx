import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import HomeScreen from '../screens/home/HomeScreen';
import MeScreen from '../screens/me/MeScreen';
import type { TabRoutes } from './routes';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export default function Tabs(): ReactNode {
  return (
    <Tab.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Learn" component={HomeScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
