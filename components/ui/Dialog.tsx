import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { IconName } from '@/constants/icons';

import { Button } from './Button';
import { Headline } from './Headline';
import { Overlay } from './Overlay';
import { SpringIn } from './SpringIn';

interface DialogProps {
  icon: IconName;
  title: string;
  message: string;
  confirm: string;
  cancel?: string;
  destructive?: boolean;
  onAnswer: (agreed: boolean) => void;
}

export function Dialog({
  confirm,
  cancel = 'Cancel',
  destructive,
  onAnswer,
  ...headline
}: DialogProps): ReactNode {
  const decline = (): void => onAnswer(false);
  return (
    <Overlay label={headline.title} onDismiss={decline}>
      <ScrollView
        className="bg-scrim/80"
        contentContainerClassName="grow items-center justify-center px-5 py-14"
        onAccessibilityEscape={decline}
      >
        <SpringIn from={24} style={{ width: '100%', maxWidth: 400 }}>
          <View className="gap-6 rounded-hero border border-line bg-canvas p-6">
            <Headline {...headline} tone={destructive ? 'over' : 'accent'} iconSize={56} />
            <View className="gap-3">
              <Button
                label={confirm}
                variant={destructive ? 'danger' : 'primary'}
                onPress={() => onAnswer(true)}
              />
              <Button label={cancel} variant="secondary" onPress={decline} />
            </View>
          </View>
        </SpringIn>
      </ScrollView>
    </Overlay>
  );
}
