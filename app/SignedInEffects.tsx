import type { ReactNode } from "react";

import { BadgeUnlockPresenter } from "@/components/badges/BadgeUnlockPresenter";
import { useCoupleChangeReset } from "@/hooks/useCoupleChangeReset";
import { usePreferenceUpload } from "@/hooks/usePreferenceUpload";
import { usePurchaseRecovery } from "@/hooks/usePurchaseRecovery";
import { useRealtimeUpdates } from "@/hooks/useRealtimeUpdates";
import { useUploadWorker } from "@/hooks/useUploadWorker";

/** The work that runs for as long as a user is signed in, whichever screen is open. */
export function SignedInEffects(): ReactNode {
  useRealtimeUpdates();
  useUploadWorker();
  usePreferenceUpload();
  usePurchaseRecovery();
  useCoupleChangeReset();
  return <BadgeUnlockPresenter />;
}
