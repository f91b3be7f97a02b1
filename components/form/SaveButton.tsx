import type { ReactNode } from 'react';

import type { Task } from '@/hooks/useTask';

import { Button } from '../ui/Button';

export function SaveButton({ task }: { task: Task }): ReactNode {
  return <Button icon="checkmark-circle" label="Save" busy={task.busy} onPress={task.run} />;
}
