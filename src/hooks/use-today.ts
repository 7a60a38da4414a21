import { useEffect, useState } from "react";

import { addToDay, type Day, getDayStartTime, getLocalDay } from "@/utils/local-dates";

import { useServices } from "./use-services";

/** The local day. It changes at midnight, and on foregrounding because timers stop in the background. */
export function useToday(): Day {
  const { getCurrentTime, getTimezone, lifecycle } = useServices();
  const [today, setToday] = useState(() => getLocalDay(getCurrentTime(), getTimezone()));

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    function updateToday(): void {
      const day = getLocalDay(getCurrentTime(), getTimezone());
      setToday(day);
      clearTimeout(timeout);
      timeout = setTimeout(updateToday, getDayStartTime(addToDay(day, 1, "day"), getTimezone()) - getCurrentTime());
    }
    updateToday();
    const unsubscribe = lifecycle.subscribeToForeground(updateToday);
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [getCurrentTime, getTimezone, lifecycle]);

  return today;
}
