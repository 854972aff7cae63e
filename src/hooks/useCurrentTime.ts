import { useEffect, useState } from 'react';

import { useServices } from '../context/AppContext';

/** Returns the time of this render, and renders again at least every `intervalMs`. */
export function useCurrentTime(intervalMs = 60_000): number {
  const { getTime } = useServices();
  const [, setTickTime] = useState(0);
  useEffect(() => {
    const intervalId = setInterval(() => setTickTime(getTime()), intervalMs);
    return () => clearInterval(intervalId);
  }, [getTime, intervalMs]);
  return getTime();
}
