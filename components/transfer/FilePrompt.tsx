import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors } from '@/constants/tokens';
import type { FileState } from '@/hooks/useChosenFile';

import { Announced } from '../ui/Announced';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { RowButton } from '../ui/RowButton';

interface FilePromptProps {
  state: FileState<unknown>;
  /** What to say before a file is chosen. */
  title: string;
  message: string;
  onChoose: () => void;
}

/** Where the choice of a file stands: asked for, being read, refused or read. */
export function FilePrompt({ state, title, message, onChoose }: FilePromptProps): ReactNode {
  switch (state.status) {
    case 'none':
      return (
        <EmptyState icon="document-text" title={title} message={message}>
          <Button icon="folder-open" label="Choose a file" onPress={onChoose} />
        </EmptyState>
      );
    case 'working':
      return (
        <Announced text="Reading the file" className="grow">
          <EmptyState icon="document-text" title="Reading the file…" message={state.name}>
            <ActivityIndicator aria-hidden size="large" color={colors.accent} />
          </EmptyState>
        </Announced>
      );
    case 'refused':
      return (
        <Announced text={state.cause} className="grow">
          <EmptyState
            tone="over"
            icon="alert"
            title="This file cannot be used"
            message={`${state.cause} Nothing was changed.`}
          >
            <Button icon="folder-open" label="Choose another file" onPress={onChoose} />
          </EmptyState>
        </Announced>
      );
    case 'read':
      return (
        <RowButton
          leading={<Icon name="document-text" size={24} color="muted" />}
          title={state.file.name}
          detail="Choose another file"
          onPress={onChoose}
        />
      );
  }
}
