import { useCallback, useLayoutEffect, useRef } from "react";

/** Calls the latest `callback` through one function, which worklets and long-lived objects can capture. */
export function useStableCallback<Inputs extends unknown[]>(
  callback: (...inputs: Inputs) => void,
): (...inputs: Inputs) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...inputs) => callbackRef.current(...inputs), []);
}
