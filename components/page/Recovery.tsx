import type { ReactNode } from 'react';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Body } from './Body';
import { Screen } from './Screen';

interface RecoveryProps {
  title: string;
  onRetry: () => void;
}

export function Recovery({ title, onRetry }: RecoveryProps): ReactNode {
  return (
    <Screen>
      <Body>
        <EmptyState
          icon="construct"
          title={title}
          message="Nothing that you saved has been changed. If this keeps happening, close Leeway fully and open it again."
        >
          <Button icon="refresh" label="Try again" onPress={onRetry} />
        </EmptyState>
      </Body>
    </Screen>
  );
}
