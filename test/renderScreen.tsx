import {
  createNavigationContainerRef,
  NavigationContainer,
  type NavigationAction,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, configure, render } from "@testing-library/react-native";
import type { ComponentType } from "react";
import { Provider as StoreProvider } from "react-redux";

import { DeviceProviders } from "@/app/providers/DeviceProviders";
import { ThemeProvider } from "@/app/providers/ThemeProvider";
import type { Language } from "@/constants/languages";
import { useEffectivePalette } from "@/hooks/useEffectivePalette";
import { HomeContext } from "@/hooks/useHome";
import { useHomeQuery } from "@/hooks/useHomeQuery";
import { ServicesContext } from "@/hooks/useServices";
import { UserDataContext } from "@/hooks/useUserData";
import type { Home } from "@/services/api/generated/types.gen";
import { QUERY_KEYS } from "@/services/api/queryKeys";
import type { AppServices } from "@/services/AppServices";
import { loadUserData, type UserData } from "@/services/userData";
import { createAppStore } from "@/store/appStore";

import { createTestServices } from "./createTestServices";
import { buildHome } from "./factories";
import { mockApi } from "./mockApi";

configure({ asyncUtilTimeout: 10_000 });

const Stack = createNativeStackNavigator();

interface RenderOptions {
  params?: object;
  /** Cached, and also the response to `GET /home` until a test replaces that. */
  home?: Home;
  language?: Language;
  services?: Partial<AppServices>;
  /** Runs before the first render, to put data on the device. */
  prepareUserData?: (userData: UserData) => unknown;
}

function HomeProvider({ children }) {
  const { data: home } = useHomeQuery();
  const palette = useEffectivePalette(home?.me);
  return (
    <ThemeProvider palette={palette}>
      {home && <HomeContext value={home}>{children}</HomeContext>}
    </ThemeProvider>
  );
}

/** Lets mocked requests resolve and their results render. */
export function flushUpdates() {
  return act(() => new Promise((resolve) => setTimeout(resolve, 20)));
}

/**
 * Renders one screen or component inside the app's providers. It is the only route, so each
 * navigation that it requests is passed to `onNavigate(name, params)`; going back passes "GO_BACK".
 */
export async function renderScreen(Screen: ComponentType<never>, options: RenderOptions = {}) {
  const { params, home = buildHome(), language = "en" } = options;
  const services = { ...createTestServices(), ...options.services };
  const store = createAppStore({ preferences: { language, theme: null, dailyReminderTime: null } });
  const navigationRef = createNavigationContainerRef();
  const onNavigate = jest.fn();

  const userData = await loadUserData(home.me.id, "http://127.0.0.1");
  userData.queryClient.setDefaultOptions({
    ...userData.queryClient.getDefaultOptions(),
    queries: { gcTime: Infinity, retry: false },
  });
  userData.queryClient.setQueryData(QUERY_KEYS.home, home);
  mockApi.onGet("/home").reply(200, home);
  await options.prepareUserData?.(userData);

  function reportNavigation({ type, payload }: NavigationAction) {
    if (payload?.params) onNavigate(payload.name, payload.params);
    else onNavigate(payload?.name ?? type);
  }

  await render(
    <DeviceProviders>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <UserDataContext value={userData}>
            <QueryClientProvider client={userData.queryClient}>
              <HomeProvider>
                <NavigationContainer ref={navigationRef} onUnhandledAction={reportNavigation}>
                  <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen
                      name="ScreenUnderTest"
                      component={Screen}
                      initialParams={params}
                    />
                  </Stack.Navigator>
                </NavigationContainer>
              </HomeProvider>
            </QueryClientProvider>
          </UserDataContext>
        </StoreProvider>
      </ServicesContext>
    </DeviceProviders>,
  );
  await flushUpdates();
  return { services, store, userData, navigationRef, onNavigate };
}
