import { hasErrorCode } from "@/services/api/ApiError";
import { deleteSession } from "@/services/api/generated/sdk.gen";
import { invalidateResources, SESSION_LIST_RESOURCES } from "@/services/api/invalidateResources";
import type { UserData } from "@/services/userData";

/** Deletes the session, then refetches what listed or cited it. A session that is already gone is a success. */
export async function deleteServerSession(
  { queryClient }: UserData,
  sessionId: string,
  signal?: AbortSignal,
): Promise<void> {
  await deleteSession({ path: { session_id: sessionId }, signal }).catch((error: unknown) => {
    if (!hasErrorCode(error, "session_not_found")) throw error;
  });
  await invalidateResources(queryClient, [...SESSION_LIST_RESOURCES, "coach"]);
}
