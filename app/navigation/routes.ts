import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { ThemeId } from "@/constants/themes";
import type { BankQuestion } from "@/services/api/generated/types.gen";

export type TabParamList = {
  Inbox: undefined;
  History: undefined;
  Home: undefined;
  /** The parameters name a mismatch to ask about. */
  Coach: { sessionId: string; questionId: string } | undefined;
  CoupleProfile: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  EmailSignIn: undefined;
  VerificationCode: { email: string; resendAtMs: number };
  Disclaimer: undefined;
  DisplayName: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  QuizIntro: { quizId: string };
  Swipe: { sessionId: string };
  /** `questionId` names a mismatch to scroll to. */
  Result: { sessionId: string; questionId?: string };
  SharedDevice: { quizId: string; questions: BankQuestion[] };
  Invitation: undefined;
  /** `code` comes from an invitation link. */
  JoinInvitation: { code: string } | undefined;
  CustomQuizEditor: undefined;
  Insights: undefined;
  Mismatches: undefined;
  Settings: undefined;
  EditDisplayName: undefined;
  CustomColor: undefined;
  DailyReminder: undefined;
  Subscription: undefined;
  SupportResources: undefined;
  /** `themeId` is the locked theme to apply after a purchase. */
  Paywall: { themeId: ThemeId } | undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<"Tabs">
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends StackParamList {}
  }
}
