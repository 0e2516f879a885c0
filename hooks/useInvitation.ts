import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import {
  acceptInvitation,
  cancelInvitation,
  createInvitation,
  openInvitation,
} from "@/services/api/generated/sdk.gen";
import type {
  CoupleSummary,
  InvitationDetails,
  InvitationPreview,
} from "@/services/api/generated/types.gen";
import { updateCachedHome } from "@/services/home/homeCache";

import { useErrorToast } from "./useErrorToast";

export const ACCEPT_INVITATION_MUTATION_KEY = ["acceptInvitation"];

/** Creates an invitation, which replaces the user's previous one. */
export function useCreateInvitation(): UseMutationResult<InvitationDetails, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => (await createInvitation()).data,
    onSuccess: (invitation) =>
      updateCachedHome(queryClient, () => ({ invitation, linkStatus: "waiting" })),
    onError: useErrorToast(),
  });
}

export function useCancelInvitation(): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => cancelInvitation(),
    onSuccess: () =>
      updateCachedHome(queryClient, () => ({ invitation: null, linkStatus: "notLinked" })),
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
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: ACCEPT_INVITATION_MUTATION_KEY,
    mutationFn: async (code) => (await acceptInvitation({ path: { code } })).data,
    onSuccess: (couple) =>
      updateCachedHome(queryClient, () => ({ couple, invitation: null, linkStatus: "linked" })),
  });
}
