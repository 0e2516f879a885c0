import { useEffect } from "react";

import { startRealtimeUpdates } from "@/services/realtime/realtimeUpdates";
import { maintainConnection } from "@/services/realtime/socket";

import { useUserData } from "./useUserData";

export function useRealtimeUpdates(): void {
  const { socket, queryClient } = useUserData();
  useEffect(() => startRealtimeUpdates(socket, queryClient), [socket, queryClient]);
  useEffect(() => maintainConnection(socket), [socket]);
}
