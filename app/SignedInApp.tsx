import type { ReactNode } from "react";

import { PremiumPromotion } from "@/components/feedback/PremiumPromotion";
import { HomeSkeleton } from "@/components/home/HomeSkeleton";
import { QueryContent } from "@/components/status/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { useEffectivePalette } from "@/hooks/useEffectivePalette";
import { HomeContext } from "@/hooks/useHome";
import { useHomeQuery } from "@/hooks/useHomeQuery";

import { NavigationRoot } from "./navigation/NavigationRoot";
import { SignedInNavigator } from "./navigation/SignedInNavigator";
import { ThemeProvider } from "./providers/ThemeProvider";
import { UserDataProvider } from "./providers/UserDataProvider";
import { SignedInEffects } from "./SignedInEffects";

/** Waits for the first Home response. A returning user's comes from the cache. */
function HomeGate({ overlay }: { overlay: ReactNode }): ReactNode {
  const homeQuery = useHomeQuery();
  const palette = useEffectivePalette(homeQuery.data?.me);
  return (
    <ThemeProvider palette={palette}>
      <Screen isFullBleed={homeQuery.data !== undefined}>
        <QueryContent query={homeQuery} skeleton={<HomeSkeleton />}>
          {(home) => (
            <HomeContext value={home}>
              <NavigationRoot>
                <SignedInNavigator />
                <SignedInEffects />
                <PremiumPromotion />
              </NavigationRoot>
            </HomeContext>
          )}
        </QueryContent>
      </Screen>
      {overlay}
    </ThemeProvider>
  );
}

interface SignedInAppProps {
  userId: string;
  overlay: ReactNode;
}

export function SignedInApp({ userId, overlay }: SignedInAppProps): ReactNode {
  return (
    <UserDataProvider userId={userId}>
      <HomeGate overlay={overlay} />
    </UserDataProvider>
  );
}
