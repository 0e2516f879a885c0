import { useNavigation, usePreventRemove } from "@react-navigation/native";

// Android's back button dispatches GO_BACK, and the iOS edge swipe dispatches POP.
const SYSTEM_BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/** While `isEnabled`, the system back gesture calls `onBack` instead of leaving the screen. */
export function useSystemBackHandler(isEnabled: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (SYSTEM_BACK_ACTION_TYPES.includes(action.type)) onBack();
    else navigation.dispatch(action);
  });
}
