import { useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";

/** Calls `loadValue` once on mount. Returns `null` until it resolves; a rejection reaches the error boundary. */
export function useLoadedValue<Value>(loadValue: () => Promise<Value>): Value | null {
  const { showBoundary } = useErrorBoundary();
  const [promise] = useState(loadValue);
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => {
    promise.then(setValue, showBoundary);
  }, [promise, showBoundary]);
  return value;
}
