import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";

import { FREE_THEME_ID, PRESET_PALETTES } from "@/constants/themes";
import { useServices } from "@/hooks/useServices";
import { createQueryClient } from "@/services/api/queryClient";

import { NavigationRoot } from "./navigation/NavigationRoot";
import { SignedOutNavigator } from "./navigation/SignedOutNavigator";
import { ThemeProvider } from "./providers/ThemeProvider";

export function SignedOutApp({ overlay }: { overlay: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const { push, sharing } = useServices();

  // Notifications and shared files, such as the data export, belong to the previous user.
  useEffect(() => {
    void push.cancelDailyReminder();
    void push.dismissNotifications();
    sharing.deleteSharedFiles();
  }, [push, sharing]);

  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider palette={PRESET_PALETTES[FREE_THEME_ID]}>
        <NavigationRoot>
          <SignedOutNavigator />
        </NavigationRoot>
        {overlay}
      </ThemeProvider>
    </QueryClientProvider>
  );
}
