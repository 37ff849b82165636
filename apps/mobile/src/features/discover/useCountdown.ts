import { useQueryClient } from '@tanstack/react-query';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useState } from 'react';
import { getServerTime } from './discoverQuery';

const UPDATE_INTERVAL_MS = 15_000;

interface Countdown {
  hasEnded: boolean;
  /** `Closes in 6 h`, `Closes in 14 min` or `Closed`. */
  label: string;
}

/** Counts down to the ISO time `closesAt` on the server's clock. */
export function useCountdown(closesAt: string): Countdown {
  const queryClient = useQueryClient();
  const [now, setNow] = useState(() => getServerTime(queryClient));
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerTime(queryClient)), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queryClient]);

  const minuteCount = differenceInMinutes(parseISO(closesAt), now, { roundingMethod: 'ceil' });
  if (minuteCount <= 0) return { hasEnded: true, label: 'Closed' };
  const duration = minuteCount < 60 ? `${minuteCount} min` : `${Math.floor(minuteCount / 60)} h`;
  return { hasEnded: false, label: `Closes in ${duration}` };
}
