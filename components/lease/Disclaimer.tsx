import type { ReactNode } from 'react';

import { Text } from '../ui/Text';

export function Disclaimer(): ReactNode {
  return (
    <Text variant="small" color="muted" className="px-2 pt-1 text-center">
      Leeway’s figures are a decision aid based on what you enter. They do not replace your lease
      contract.
    </Text>
  );
}
