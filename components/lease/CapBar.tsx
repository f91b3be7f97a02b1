import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Verdict } from '@/rules/standing';

/** The cap used as a bar, with a tick where even driving would be. The words are beside it. */
export function CapBar({ verdict }: { verdict: Verdict | null }): ReactNode {
  return (
    <View aria-hidden className="h-1.5 justify-center rounded-full bg-line">
      {verdict && (
        <>
          <View
            className={`h-1.5 rounded-full ${verdict.overPace ? 'bg-over' : 'bg-under'}`}
            style={{ width: `${Math.min(1, verdict.capShare) * 100}%` }}
          />
          <View
            className="absolute -ml-0.5 h-3.5 w-1 rounded-full bg-time"
            style={{ left: `${verdict.timeShare * 100}%` }}
          />
        </>
      )}
    </View>
  );
}
