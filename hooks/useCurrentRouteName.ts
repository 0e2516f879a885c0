import { NavigationContainerRefContext } from "@react-navigation/native";
import { use, useEffect, useState } from "react";

/** The focused screen's name, for components that are outside every navigator. */
export function useCurrentRouteName(): string | undefined {
  const container = use(NavigationContainerRefContext);
  const [routeName, setRouteName] = useState<string>();
  useEffect(() => {
    const updateRouteName = (): void => setRouteName(container?.getCurrentRoute()?.name);
    updateRouteName();
    return container?.addListener("state", updateRouteName);
  }, [container]);
  return routeName;
}
