import { Button } from "@/components/ui/Button";
import { useToast } from "@/hooks/useToast";
import type { ReactNode } from "react";

import { emitTestNotification, tapLastNotification } from "./fakePush";

export function NotificationTools({ onSelect }: { onSelect: () => void }): ReactNode {
  const showToast = useToast();

  function handleEmit(): void {
    onSelect();
    if (emitTestNotification()) showToast("Test notification logged");
    else showToast("Notification permission is not granted", "error");
  }

  function handleTap(): void {
    onSelect();
    if (!tapLastNotification()) showToast("No notification has been shown", "error");
  }

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        label="Emit test notification"
        onPress={handleEmit}
      />
      <Button variant="secondary" size="small" label="Tap last notification" onPress={handleTap} />
    </>
  );
}
