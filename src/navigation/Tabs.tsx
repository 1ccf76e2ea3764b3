import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTracks } from '../hooks/queries/useGuidance';
import { useSchoolLinks } from '../hooks/queries/useSchool';
import { useUser } from '../hooks/useAccount';
import ChatScreen from '../screens/chat/ChatScreen';
import GuidanceScreen from '../screens/guidance/GuidanceScreen';
import HomeScreen from '../screens/home/HomeScreen';
import MeScreen from '../screens/me/MeScreen';
import ChildrenScreen from '../screens/school/ChildrenScreen';
import StudentAreaScreen from '../screens/school/StudentAreaScreen';
import type { TabRoutes } from './routes';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export default function Tabs(): ReactNode {
  const isParent = useUser().role === 'parent';
  // Fetched once, right after signing in, so that the questionnaire and the ID card open offline.
  useTracks(Infinity);
  useSchoolLinks(Infinity);
  return (
    <Tab.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {isParent && <Tab.Screen name="Children" component={ChildrenScreen} />}
      <Tab.Screen name="Learn" component={HomeScreen} />
      <Tab.Screen name="Guidance" component={GuidanceScreen} />
      {!isParent && <Tab.Screen name="School" component={StudentAreaScreen} />}
      <Tab.Screen name="Chat" component={ChatScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
