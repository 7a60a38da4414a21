import { useEffect, useState } from "react";

import { useServices } from "./use-services";

const UPDATE_INTERVAL_MS = 60_000;

/**
 * The time for text such as "5 min ago". React Compiler memoizes a `getCurrentTime()` call made during render, and a
 * tab stays mounted for days.
 */
export function useCurrentTime(): number {
  const { getCurrentTime, lifecycle } = useServices();
  const [currentTime, setCurrentTime] = useState(() => getCurrentTime());

  useEffect(() => {
    const updateTime = () => setCurrentTime(getCurrentTime());
    const interval = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribeToForeground(updateTime);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [getCurrentTime, lifecycle]);

  return currentTime;
}
