import { useEffect, useState } from "react";

import { useRootNavigation } from "./useRootNavigation";

/** The focused screen's name, for components that are outside every navigator. */
export function useCurrentRouteName(): string | undefined {
  const navigation = useRootNavigation();
  const [routeName, setRouteName] = useState<string>();
  useEffect(() => {
    const updateRouteName = (): void => setRouteName(navigation.getCurrentRoute()?.name);
    updateRouteName();
    return navigation.addListener("state", updateRouteName);
  }, [navigation]);
  return routeName;
}
