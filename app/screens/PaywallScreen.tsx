import { type ReactNode, useEffect, useEffectEvent } from "react";

import type { StackScreenProps } from "@/app/navigation/routes";
import { Paywall } from "@/components/paywall/Paywall";
import { useHome } from "@/hooks/useHome";
import { useSelectTheme } from "@/hooks/useThemeChoice";

export function PaywallScreen({ navigation, route }: StackScreenProps<"Paywall">): ReactNode {
  const { isPremium } = useHome().me;
  const selectTheme = useSelectTheme();
  const themeId = route.params?.themeId;

  const resumeLockedAction = useEffectEvent(() => {
    if (themeId === "custom") return navigation.replace("CustomColor");
    if (themeId) selectTheme(themeId);
    navigation.goBack();
  });
  // Premium can also start through a background retry or the partner's purchase.
  useEffect(() => {
    if (isPremium) resumeLockedAction();
  }, [isPremium]);

  return <Paywall feature={themeId && "themes"} onClose={navigation.goBack} />;
}
