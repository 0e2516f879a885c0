import {
  type NavigationContainerRef,
  NavigationContainerRefContext,
} from "@react-navigation/native";
import { use } from "react";

type RootNavigation = NavigationContainerRef<ReactNavigation.RootParamList>;

/** The navigation container, which knows the current route of the innermost navigator. */
export function useRootNavigation(): RootNavigation {
  return use(NavigationContainerRefContext) as RootNavigation;
}
