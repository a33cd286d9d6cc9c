import { useEffect, useState } from 'react';

/** Counts down to a time, and gives 0 from then on or when there is no time. */
export function useSecondsUntil(time) {
  const [, setTicks] = useState(0);
  const seconds = time ? Math.max(0, Math.ceil((time - Date.now()) / 1000)) : 0;
  const counting = seconds > 0;
  useEffect(() => {
    if (!counting) return undefined;
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), 1000);
    return () => clearInterval(timer);
  }, [counting]);
  return seconds;
}
