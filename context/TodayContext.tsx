import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { createContext, type ReactNode, useEffect, useState } from 'react';

import { type Day, localDay } from '@/rules/calendar';

import { useOnReturn } from './useOnReturn';
import { useProvided } from './useProvided';

const TodayContext = createContext<Day | null>(null);

/** Today moves at midnight, and on return to the app, since timers sleep in the background. */
export function TodayProvider({ children }: { children: ReactNode }): ReactNode {
  const [now, setNow] = useState(() => new Date());

  useOnReturn(() => setNow(new Date()));
  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), startOfTomorrow().getTime() - Date.now());
    return () => clearTimeout(timer);
  }, [now]);

  return <TodayContext value={localDay(now)}>{children}</TodayContext>;
}

export function useToday(): Day {
  return useProvided(TodayContext, 'TodayProvider');
}
