import type { ReactNode } from 'react';

import { Body } from '@/components/page/Body';
import { Footer } from '@/components/page/Footer';
import { TopBar } from '@/components/page/TopBar';
import { FilePrompt } from '@/components/transfer/FilePrompt';
import { ImportQuestion } from '@/components/transfer/ImportQuestion';
import { ImportSummary } from '@/components/transfer/ImportSummary';
import { Button } from '@/components/ui/Button';
import { useFormat } from '@/context/FormatContext';
import { useImport } from '@/hooks/useImport';
import { vehicleName } from '@/rules/vehicle';

import { forVehicle, type VehicleScreenProps } from '../forVehicle';

function Import({ record, navigation, route }: VehicleScreenProps<'Import'>): ReactNode {
  const format = useFormat();
  const { state, choose, decide, commit } = useImport(record, () =>
    navigation.popTo('History', route.params),
  );
  const step = state.status === 'read' ? state.contents : null;
  const { unit } = record.vehicle;

  return (
    <>
      <TopBar title="Import readings" subtitle={vehicleName(record.vehicle)} />
      <Body>
        <FilePrompt
          state={state}
          title="Choose a CSV file"
          message="Your own sheet with dates and odometers, or an export from Fuelio, Drivvo, Fuelly, aCar, Spritmonitor or a similar app. You see a preview first."
          onChoose={choose}
        />
        {step?.kind === 'preview' ? (
          <ImportSummary preview={step} unit={unit} onDecide={decide} />
        ) : (
          step && <ImportQuestion question={step} unit={unit} onDecide={decide} />
        )}
      </Body>
      {step?.kind === 'preview' && step.readings.length > 0 && (
        <Footer>
          <Button
            icon="checkmark-circle"
            label={`Import ${format.count(step.readings.length, 'reading')}`}
            busy={commit.busy}
            onPress={commit.run}
          />
        </Footer>
      )}
    </>
  );
}

export const ImportScreen = forVehicle(Import);
