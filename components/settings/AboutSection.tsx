import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Disclaimer } from '../lease/Disclaimer';
import { Card } from '../ui/Card';
import { IconDisc } from '../ui/IconDisc';
import { Section } from '../ui/Section';
import { TwoLines } from '../ui/TwoLines';

export function AboutSection(): ReactNode {
  return (
    <Section title="About">
      <Card>
        <View accessible className="flex-row items-center gap-3">
          <IconDisc icon="speedometer" size={48} />
          <TwoLines title="Leeway" detail={`Version ${Constants.expoConfig?.version}`} />
        </View>
      </Card>
      <Disclaimer />
    </Section>
  );
}
