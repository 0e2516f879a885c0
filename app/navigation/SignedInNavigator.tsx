import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { CustomColorScreen } from "@/app/screens/CustomColorScreen";
import { CustomQuizEditorScreen } from "@/app/screens/CustomQuizEditorScreen";
import { DailyReminderScreen } from "@/app/screens/DailyReminderScreen";
import { DisclaimerScreen } from "@/app/screens/DisclaimerScreen";
import { DisplayNameScreen } from "@/app/screens/DisplayNameScreen";
import { EditDisplayNameScreen } from "@/app/screens/EditDisplayNameScreen";
import { InsightsScreen } from "@/app/screens/InsightsScreen";
import { InvitationScreen } from "@/app/screens/InvitationScreen";
import { JoinInvitationScreen } from "@/app/screens/JoinInvitationScreen";
import { MismatchesScreen } from "@/app/screens/MismatchesScreen";
import { PaywallScreen } from "@/app/screens/PaywallScreen";
import { QuizIntroScreen } from "@/app/screens/QuizIntroScreen";
import { ResultScreen } from "@/app/screens/ResultScreen";
import { SettingsScreen } from "@/app/screens/SettingsScreen";
import { SharedDeviceScreen } from "@/app/screens/SharedDeviceScreen";
import { SubscriptionScreen } from "@/app/screens/SubscriptionScreen";
import { SupportResourcesScreen } from "@/app/screens/SupportResourcesScreen";
import { SwipeScreen } from "@/app/screens/SwipeScreen";
import { useFirstRunStep } from "@/hooks/useHome";

import type { StackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";
import { useStackOptions } from "./useStackOptions";

const Stack = createNativeStackNavigator<StackParamList>();

// From iOS 26 a back swipe can start anywhere, which would take the drags of a card or a slider.
const EDGE_BACK_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

export function SignedInNavigator(): ReactNode {
  const firstRunStep = useFirstRunStep();
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      {firstRunStep === "disclaimer" && (
        <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
      )}
      {firstRunStep === "displayName" && (
        <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
      )}
      {firstRunStep === "complete" && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="QuizIntro" component={QuizIntroScreen} />
          <Stack.Screen name="Swipe" component={SwipeScreen} options={EDGE_BACK_SWIPE_OPTIONS} />
          <Stack.Screen name="Result" component={ResultScreen} />
          <Stack.Screen
            name="SharedDevice"
            component={SharedDeviceScreen}
            options={EDGE_BACK_SWIPE_OPTIONS}
          />
          <Stack.Screen name="CustomQuizEditor" component={CustomQuizEditorScreen} />
          <Stack.Screen name="Insights" component={InsightsScreen} />
          <Stack.Screen name="Mismatches" component={MismatchesScreen} />
          <Stack.Screen name="Invitation" component={InvitationScreen} />
          <Stack.Screen name="JoinInvitation" component={JoinInvitationScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="EditDisplayName" component={EditDisplayNameScreen} />
          <Stack.Screen
            name="CustomColor"
            component={CustomColorScreen}
            options={EDGE_BACK_SWIPE_OPTIONS}
          />
          <Stack.Screen name="DailyReminder" component={DailyReminderScreen} />
          <Stack.Screen name="Subscription" component={SubscriptionScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
      )}
      {/* Last, so that it is never the initial route. The key closes it when the step changes. */}
      <Stack.Screen
        name="SupportResources"
        component={SupportResourcesScreen}
        navigationKey={firstRunStep}
      />
    </Stack.Navigator>
  );
}
