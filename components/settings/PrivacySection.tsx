import type { ReactNode } from 'react';

import { Card } from '../ui/Card';
import { Labelled } from '../ui/Labelled';
import { Rule } from '../ui/Rule';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';

interface PrivacySectionProps {
  crashReports: boolean;
  onChange: (crashReports: boolean) => void;
}

export function PrivacySection({ crashReports, onChange }: PrivacySectionProps): ReactNode {
  return (
    <Section title="Privacy">
      <Card>
        <Labelled label="Stays on this device">
          <Text color="soft">
            Your vehicles, leases, readings, notes and photos. There is no account.
          </Text>
        </Labelled>
        <Labelled label="Leaves this device">
          <Text color="soft">
            Files that you share yourself, and crash reports. A report goes to Google’s Firebase
            Crashlytics with the place in the code that failed, details of the device and a random
            installation ID. It holds no reading, plate, note or photo.
          </Text>
        </Labelled>
        <Rule />
        <Toggle
          label="Send crash reports"
          detail="A change takes full effect the next time Leeway starts"
          value={crashReports}
          onChange={onChange}
        />
      </Card>
    </Section>
  );
}
