import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { Provider as StoreProvider } from "react-redux";

import { useAppSelector } from "@/hooks/useAppSelector";
import { useLoadedValue } from "@/hooks/useLoadedValue";
import { ServicesContext } from "@/hooks/useServices";
import type { AppServices } from "@/services/AppServices";
import { observeInvitationLinks } from "@/services/invitations/invitationLinks";

import { initializeApp } from "./initializeApp";
import { DeviceProviders } from "./providers/DeviceProviders";
import { CrashScreen } from "./screens/CrashScreen";
import { SignedInApp } from "./SignedInApp";
import { SignedOutApp } from "./SignedOutApp";

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: AppServices;
  /** Drawn over every screen, inside the app's providers. */
  overlay?: ReactNode;
}

function AuthSwitch({ overlay }: Pick<AppProps, "overlay">): ReactNode {
  const userId = useAppSelector((state) => state.auth.userId);
  if (userId === null) return <SignedOutApp overlay={overlay} />;
  return <SignedInApp key={userId} userId={userId} overlay={overlay} />;
}

function InitializedApp({ services, overlay }: AppProps): ReactNode {
  const store = useLoadedValue(() => initializeApp(services));
  if (!store) return null;
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <AuthSwitch overlay={overlay} />
      </StoreProvider>
    </ServicesContext>
  );
}

export function App(props: AppProps): ReactNode {
  useEffect(() => observeInvitationLinks(), []);
  return (
    <DeviceProviders>
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={(error) => props.services.monitoring.reportError(error)}
      >
        <InitializedApp {...props} />
      </ErrorBoundary>
    </DeviceProviders>
  );
}
