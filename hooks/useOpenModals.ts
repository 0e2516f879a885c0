import { useEffect, useSyncExternalStore } from "react";

let openModalCount = 0;
const listeners = new Set<() => void>();

function adjustOpenModalCount(difference: number): void {
  openModalCount += difference;
  listeners.forEach((listener) => listener());
}

function subscribeToCount(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Counts the calling component as an open dialog or sheet while it is mounted. */
export function useModalRegistration(): void {
  useEffect(() => {
    adjustOpenModalCount(1);
    return () => adjustOpenModalCount(-1);
  }, []);
}

export function useIsAnyModalOpen(): boolean {
  return useSyncExternalStore(subscribeToCount, () => openModalCount > 0);
}
