import { MINUTE_MS } from '@jabstep/shared';
import { useEffect, useState } from 'react';

/** Returns the current time, and re-renders once a minute. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
