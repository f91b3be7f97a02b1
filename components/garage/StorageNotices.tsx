import type { ReactNode } from 'react';

import { REFUSALS } from '@/constants/words';
import { useVehicleCommands } from '@/hooks/useVehicleCommands';
import type { StoredGarage, UnreadableVehicle } from '@/services/repos';

import { Notice } from '../ui/Notice';

const CAUSES: Record<UnreadableVehicle['fault'], string> = {
  damaged: 'Its data is damaged, and has been left untouched. Restoring a backup can replace it.',
  newer: 'A newer version of Leeway saved it. Update the app to open it.',
  'read-failed':
    'The device could not read it, and it has been left untouched. Try restarting Leeway.',
};

type StorageNoticesProps = Pick<StoredGarage, 'unreadable' | 'readOnly'>;

export function StorageNotices({ unreadable, readOnly }: StorageNoticesProps): ReactNode {
  const { removeUnreadable } = useVehicleCommands();
  return (
    <>
      {readOnly && (
        <Notice
          tone="over"
          icon="lock-closed"
          title="Saving is paused"
          message={REFUSALS['read-only']}
        />
      )}
      {unreadable.map(({ id, fault }) => (
        <Notice
          key={id}
          tone="over"
          icon="warning"
          title="Unreadable vehicle"
          message={CAUSES[fault]}
          action={
            readOnly ? undefined : { label: 'Delete it', onPress: () => removeUnreadable(id) }
          }
        />
      ))}
    </>
  );
}
