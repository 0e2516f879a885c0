import { type ReactNode, useCallback, useState } from "react";

import {
  ConfirmationContext,
  type ConfirmationOptions,
  type RequestConfirmation,
} from "@/hooks/useConfirmation";

import { Dialog } from "./Dialog";

interface ConfirmationRequest {
  options: ConfirmationOptions;
  resolve: (isConfirmed: boolean) => void;
}

/** Shows requested dialogs one at a time, in request order. */
export function ConfirmationProvider({ children }: { children: ReactNode }): ReactNode {
  const [requests, setRequests] = useState<ConfirmationRequest[]>([]);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (options) =>
      new Promise((resolve) => setRequests((queued) => [...queued, { options, resolve }])),
    [],
  );
  const [currentRequest] = requests;

  function handleClose(isConfirmed: boolean): void {
    setRequests((queued) => queued.filter((request) => request !== currentRequest));
    currentRequest?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {currentRequest && <Dialog {...currentRequest.options} onClose={handleClose} />}
    </ConfirmationContext>
  );
}
