import { focusManager, onlineManager } from "@tanstack/react-query";
import { io, type Socket } from "socket.io-client";

import { getAccessToken } from "@/services/api/apiClient";

const MAX_RECONNECTION_DELAY_MS = 15_000;

export function createSocket(apiUrl: string): Socket {
  return io(apiUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ["websocket"],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth: { token: getAccessToken() },
  });
}

/** Keeps `socket` connected while the device is online, until the returned function is called. */
export function maintainConnection(socket: Socket): () => void {
  function restartConnection(): void {
    if (socket.connected && onlineManager.isOnline()) return;
    // Disconnecting first cancels the backoff delay of a reconnection that is in progress.
    socket.disconnect();
    if (onlineManager.isOnline()) socket.connect();
  }

  // The library reconnects after a network failure, but not after the server refused or closed the socket.
  const timer = setInterval(() => {
    if (!socket.active) restartConnection();
  }, MAX_RECONNECTION_DELAY_MS);
  const unsubscribers = [onlineManager, focusManager].map((manager) =>
    manager.subscribe(restartConnection),
  );
  restartConnection();

  return () => {
    clearInterval(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    socket.disconnect();
  };
}
