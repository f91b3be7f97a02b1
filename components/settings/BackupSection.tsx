import type { ReactNode } from 'react';

import { useBackup } from '@/hooks/useBackup';
import { useWording } from '@/hooks/useWording';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function BackupSection({ onRestore }: { onRestore: () => void }): ReactNode {
  const words = useWording();
  const backup = useBackup();

  return (
    <Section title="Backup">
      <Card>
        <Text color="soft">
          Your device’s own backup leaves Leeway out. Keep a backup file somewhere safe: it holds
          every vehicle, lease, reading and photo.
        </Text>
        {backup.leftOut > 0 && (
          <Notice
            tone="over"
            icon="warning"
            title={`${words.count(backup.leftOut, 'unreadable vehicle')} left out`}
            message="A backup holds only the vehicles that Leeway can read."
          />
        )}
        {backup.vehicles > 0 && (
          <Button icon="share-outline" label="Back up" busy={backup.busy} onPress={backup.run} />
        )}
        <Button
          variant="secondary"
          icon="download-outline"
          label="Restore a backup"
          onPress={onRestore}
        />
      </Card>
    </Section>
  );
}
