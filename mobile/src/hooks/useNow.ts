import { useEffect, useState } from 'react';

const TICK_MS = 30_000;

/** The current time, refreshed on a timer, for controls that appear or go as time passes. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
