import type { ReactNode } from 'react';

import { Body } from '@/components/page/Body';
import { Footer } from '@/components/page/Footer';
import { Screen } from '@/components/page/Screen';
import { TopBar } from '@/components/page/TopBar';
import { FilePrompt } from '@/components/transfer/FilePrompt';
import { RestoreSummary } from '@/components/transfer/RestoreSummary';
import { Button } from '@/components/ui/Button';
import { useFormat } from '@/context/FormatContext';
import { useRestore } from '@/hooks/useRestore';

import type { ScreenProps } from '../routes';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactNode {
  const format = useFormat();
  const { state, due, choose, commit } = useRestore(navigation.popToTop);

  return (
    <Screen>
      <TopBar title="Restore" />
      <Body>
        <FilePrompt
          state={state}
          title="Choose a backup file"
          message="Its name starts with “leeway-backup”. You see what it holds before anything changes."
          onChoose={choose}
        />
        {state.status === 'read' && <RestoreSummary preview={state.contents} />}
      </Body>
      {due.length > 0 && (
        <Footer>
          <Button
            icon="checkmark-circle"
            label={`Restore ${format.count(due.length, 'vehicle')}`}
            busy={commit.busy}
            onPress={commit.run}
          />
        </Footer>
      )}
    </Screen>
  );
}
