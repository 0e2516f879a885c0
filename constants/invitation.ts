export const INVITATION_STEPS = ["created", "opened", "linked"] as const;

/** The last completed step. */
export type InvitationStage = "none" | (typeof INVITATION_STEPS)[number];
