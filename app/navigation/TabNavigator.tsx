import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import { CoachScreen } from "@/app/screens/CoachScreen";
import { CoupleProfileScreen } from "@/app/screens/CoupleProfileScreen";
import { HistoryScreen } from "@/app/screens/HistoryScreen";
import { HomeScreen } from "@/app/screens/HomeScreen";
import { InboxScreen } from "@/app/screens/InboxScreen";
import { useHome } from "@/hooks/useHome";

import type { TabParamList } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { yourTurnCount } = useHome();
  return (
    <Tab.Navigator
      initialRouteName="Home"
      backBehavior="initialRoute"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Inbox" component={InboxScreen} options={{ tabBarBadge: yourTurnCount }} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Coach" component={CoachScreen} />
      <Tab.Screen name="CoupleProfile" component={CoupleProfileScreen} />
    </Tab.Navigator>
  );
}
