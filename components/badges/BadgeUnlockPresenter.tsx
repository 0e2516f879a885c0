import { useIsMutating } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";

import { useUnseenBadges } from "@/hooks/useBadges";
import { useCurrentRouteName } from "@/hooks/useCurrentRouteName";
import { useHome } from "@/hooks/useHome";
import { useIsAnyModalOpen } from "@/hooks/useOpenModals";

import { BadgeUnlockSheet, type BadgeUnlockSheetProps } from "./BadgeUnlockSheet";

const TAB_DELAY_MS = 800;
// Long enough for the score to count up and be read.
const RESULT_DELAY_MS = 3000;

/** The sheet opens over these screens only. */
const DELAY_MS_BY_ROUTE: Record<string, number> = {
  Inbox: TAB_DELAY_MS,
  History: TAB_DELAY_MS,
  Home: TAB_DELAY_MS,
  CoupleProfile: TAB_DELAY_MS,
  Result: RESULT_DELAY_MS,
};

/** Opens the sheet once it would interrupt nothing. */
function DeferredUnlockSheet(props: BadgeUnlockSheetProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const delayMs = DELAY_MS_BY_ROUTE[useCurrentRouteName() ?? ""];
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const isAnyModalOpen = useIsAnyModalOpen();
  // A mutation may be showing system UI, such as the photo picker.
  const isMutating = useIsMutating() > 0;
  const isUserBusy = isTyping || isAnyModalOpen || isMutating;

  useEffect(() => {
    if (isUserBusy || delayMs === undefined) return;
    const timer = setTimeout(() => setIsOpen(true), delayMs);
    return () => clearTimeout(timer);
  }, [isUserBusy, delayMs]);

  return isOpen && <BadgeUnlockSheet {...props} />;
}

function UnseenBadges(): ReactNode {
  const { badges, markAllSeen } = useUnseenBadges();
  return badges.length > 0 && <DeferredUnlockSheet badges={badges} onClose={markAllSeen} />;
}

/** Shows one sheet for all the badges that this user has not seen yet. */
export function BadgeUnlockPresenter(): ReactNode {
  const { couple } = useHome();
  // The key discards the seen codes of a former couple.
  return couple && <UnseenBadges key={couple.id} />;
}
