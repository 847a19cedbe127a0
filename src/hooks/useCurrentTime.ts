import { useEffect, useState } from 'react';

import { useAppServices } from './useServices';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the time, refreshed often enough for labels such as "2 min ago". */
export function useCurrentTime(): Date {
  const { clock } = useAppServices().device;
  const [currentTime, setCurrentTime] = useState(() => clock.getCurrentTime());
  useEffect(() => {
    const interval = setInterval(() => setCurrentTime(clock.getCurrentTime()), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock]);
  return currentTime;
}
