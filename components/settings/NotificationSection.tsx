import type { ReactNode } from 'react';

import { type Notifications, useNotifications } from '@/hooks/useNotifications';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip, type ChipProps } from '../ui/Chip';
import { Section } from '../ui/Section';
import { Spread } from '../ui/Spread';
import { Text } from '../ui/Text';

const CHIPS: Record<Notifications['status'], ChipProps> = {
  allowed: { tone: 'under', icon: 'checkmark', label: 'Allowed' },
  disabled: { tone: 'over', icon: 'close', label: 'Disabled' },
  'not asked': { tone: 'neutral', icon: 'help-circle', label: 'Not asked yet' },
  unknown: { tone: 'neutral', icon: 'help-circle', label: 'Unknown' },
};

export function NotificationSection({ onOpenSettings }: { onOpenSettings: () => void }): ReactNode {
  const { status } = useNotifications();
  return (
    <Section title="Reminders">
      <Card>
        <Spread>
          <Text variant="strong">Notifications</Text>
          <Chip {...CHIPS[status]} />
        </Spread>
        <Text color="soft">
          Each leased vehicle has its own monthly reminder. Turn it on under Edit vehicle.
        </Text>
        <Button variant="secondary" label="Open system settings" onPress={onOpenSettings} />
      </Card>
    </Section>
  );
}
