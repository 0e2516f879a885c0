import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { EmailSignInScreen } from "@/app/screens/EmailSignInScreen";
import { VerificationCodeScreen } from "@/app/screens/VerificationCodeScreen";
import { WelcomeScreen } from "@/app/screens/WelcomeScreen";

import type { StackParamList } from "./routes";
import { useStackOptions } from "./useStackOptions";

const Stack = createNativeStackNavigator<StackParamList>();

export function SignedOutNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />
      <Stack.Screen name="VerificationCode" component={VerificationCodeScreen} />
    </Stack.Navigator>
  );
}
