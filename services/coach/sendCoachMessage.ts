import { onlineManager } from "@tanstack/react-query";
import type { Socket } from "socket.io-client";

import { ApiError } from "@/services/api/ApiError";
import type {
  CoachSendAcknowledgement,
  CoachSendPayload,
} from "@/services/api/generated/types.gen";

const REPLY_TIMEOUT_MS = 30_000;

/** Resolves once the server has stored the message. The reply itself arrives as `coach:reply`. */
export async function sendCoachMessage(socket: Socket, payload: CoachSendPayload): Promise<void> {
  if (!onlineManager.isOnline())
    throw new ApiError("unreachable", `coach:send id=${payload.id} was not sent while offline`);

  const { error }: CoachSendAcknowledgement = await socket
    .timeout(REPLY_TIMEOUT_MS)
    .emitWithAck("coach:send", payload)
    .catch(() => {
      throw new ApiError("timeout", `coach:send id=${payload.id} was not acknowledged`);
    });
  if (error) throw new ApiError(error.code, error.message, error.details);
}
