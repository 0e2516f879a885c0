import { type ReactNode, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { usePalette } from "@/hooks/usePalette";

interface PullToRefreshProps extends Omit<RefreshControlProps, "refreshing" | "onRefresh"> {
  onRefresh: () => Promise<unknown>;
}

/** A `refreshControl` whose spinner shows for the user's pull only, not for background refetches. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps): ReactNode {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  // On Android the scroll view passes itself and its style to this element, so `props` must be kept.
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={palette.primary}
      colors={[palette.primary]}
      progressBackgroundColor={palette.surface}
    />
  );
}
