import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import {
  acceptInvitation,
  cancelInvitation,
  createInvitation,
  openInvitation,
} from "@/services/api/generated/sdk.gen";
import type {
  CoupleSummary,
  Home,
  InvitationDetails,
  InvitationPreview,
} from "@/services/api/generated/types.gen";
import { invalidateResources } from "@/services/api/invalidateResources";
import { QUERY_KEYS } from "@/services/api/queryKeys";

import { useErrorToast } from "./useErrorToast";

export const ACCEPT_INVITATION_MUTATION_KEY = ["acceptInvitation"];

/** Returns a function that applies a response to the cached Home at once, then refetches the rest. */
function useUpdateHome(): (changes: Partial<Home>) => void {
  const queryClient = useQueryClient();
  return (changes) => {
    queryClient.setQueryData<Home>(QUERY_KEYS.home, (home) => home && { ...home, ...changes });
    void invalidateResources(queryClient, ["home"]);
  };
}

/** Creates an invitation, which replaces the user's previous one. */
export function useCreateInvitation(): UseMutationResult<InvitationDetails, Error, void> {
  const updateHome = useUpdateHome();
  return useMutation({
    mutationFn: async () => (await createInvitation()).data,
    onSuccess: (invitation) => updateHome({ invitation, linkStatus: "waiting" }),
    onError: useErrorToast(),
  });
}

export function useCancelInvitation(): UseMutationResult<unknown, Error, void> {
  const updateHome = useUpdateHome();
  return useMutation({
    mutationFn: () => cancelInvitation(),
    onSuccess: () => updateHome({ invitation: null, linkStatus: "notLinked" }),
    onError: useErrorToast(),
  });
}

/** Looks up a code's inviter. The inviter then sees the invitation as opened. */
export function useOpenInvitation(): UseMutationResult<InvitationPreview, Error, string> {
  return useMutation({
    mutationFn: async (code) => (await openInvitation({ path: { code } })).data,
  });
}

/** Links the user with a code's inviter. Repeating it after a lost response succeeds. */
export function useAcceptInvitation(): UseMutationResult<CoupleSummary, Error, string> {
  const updateHome = useUpdateHome();
  return useMutation({
    mutationKey: ACCEPT_INVITATION_MUTATION_KEY,
    mutationFn: async (code) => (await acceptInvitation({ path: { code } })).data,
    onSuccess: (couple) => updateHome({ couple, invitation: null, linkStatus: "linked" }),
  });
}
