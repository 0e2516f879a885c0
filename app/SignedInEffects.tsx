import type { ReactNode } from "react";

import { BadgeUnlockPresenter } from "@/components/badges/BadgeUnlockPresenter";
import { useCoupleChangeReset } from "@/hooks/useCoupleChangeReset";
import { useDailyReminderSchedule } from "@/hooks/useDailyReminderSchedule";
import { useEventNotifications } from "@/hooks/useEventNotifications";
import { useInvitationLinkRouting } from "@/hooks/useInvitationLinkRouting";
import { useLinkedScreenRedirect } from "@/hooks/useLinkedScreenRedirect";
import { useNotificationRouting } from "@/hooks/useNotificationRouting";
import { usePreferenceUpload } from "@/hooks/usePreferenceUpload";
import { usePurchaseRecovery } from "@/hooks/usePurchaseRecovery";
import { usePushTokenUpload } from "@/hooks/usePushTokenUpload";
import { useRealtimeUpdates } from "@/hooks/useRealtimeUpdates";
import { useUnlinkCleanup } from "@/hooks/useUnlinkCleanup";
import { useUnlinkNotice } from "@/hooks/useUnlinkNotice";
import { useUploadWorker } from "@/hooks/useUploadWorker";

/** The work that runs for as long as a user is signed in, whichever screen is open. */
export function SignedInEffects(): ReactNode {
  useRealtimeUpdates();
  useUploadWorker();
  usePreferenceUpload();
  usePurchaseRecovery();
  useInvitationLinkRouting();
  useLinkedScreenRedirect();
  usePushTokenUpload();
  useEventNotifications();
  useNotificationRouting();
  useDailyReminderSchedule();
  useUnlinkNotice();
  useUnlinkCleanup();
  useCoupleChangeReset();
  return <BadgeUnlockPresenter />;
}
