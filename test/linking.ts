import { act } from "@testing-library/react-native";

import type { Home, InvitationDetails } from "@/services/api/generated/types.gen";
import { invalidateResources } from "@/services/api/invalidateResources";
import type { UserData } from "@/services/userData";

import { buildHome } from "./factories";
import { mockApi } from "./mockApi";
import { flushUpdates } from "./renderScreen";

const MS_PER_MINUTE = 60_000;

export function buildInvitation(state: InvitationDetails["state"] = "created", minutesLeft = 2879) {
  return {
    code: "K7M4QX",
    state,
    expiresAt: new Date(Date.now() + minutesLeft * MS_PER_MINUTE).toISOString(),
    url: "https://example.com/join/K7M4QX",
  };
}

export function buildWaitingHome(invitation = buildInvitation()): Home {
  return buildHome({ linkStatus: "waiting", invitation });
}

/** Makes the server respond with `home`, and refetches it as a realtime event would. */
export async function refetchHome({ queryClient }: UserData, home: Home) {
  mockApi.onGet("/home").reply(200, home);
  await act(() => invalidateResources(queryClient, ["home"]));
  await flushUpdates();
}
