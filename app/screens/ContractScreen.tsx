import { type ReactNode, useState } from 'react';

import { ColourHelp } from '@/components/contract/ColourHelp';
import { ContractTerms } from '@/components/contract/ContractTerms';
import { GaugeCard } from '@/components/contract/GaugeCard';
import { Projection } from '@/components/contract/Projection';
import { Disclaimer } from '@/components/lease/Disclaimer';
import { StandingNotice } from '@/components/lease/StandingNotice';
import { Body } from '@/components/page/Body';
import { TopBar } from '@/components/page/TopBar';
import { Columns } from '@/components/ui/Columns';
import { useLayout } from '@/hooks/useLayout';
import { useStanding } from '@/hooks/useStanding';
import { vehicleName } from '@/rules/vehicle';

import { forVehicle, type VehicleScreenProps } from '../forVehicle';

function Contract({ record, navigation, route }: VehicleScreenProps<'Contract'>): ReactNode {
  const { isTablet } = useLayout();
  const standing = useStanding(record);
  const [helping, setHelping] = useState(false);
  const { unit } = record.vehicle;

  return (
    <>
      <TopBar
        title="Contract summary"
        subtitle={vehicleName(record.vehicle)}
        action={{ icon: 'help', label: 'Help with the colours', onPress: () => setHelping(true) }}
      />
      {standing && (
        <Body wide>
          <StandingNotice
            standing={standing}
            onAddReading={(date) => navigation.navigate('ReadingForm', { ...route.params, date })}
          />
          <Columns
            sideBySide={isTablet}
            first={<GaugeCard standing={standing} />}
            second={
              <>
                <Projection standing={standing} unit={unit} />
                <ContractTerms standing={standing} unit={unit} />
              </>
            }
          />
          <Disclaimer />
        </Body>
      )}
      {standing && helping && (
        <ColourHelp standing={standing} unit={unit} onClose={() => setHelping(false)} />
      )}
    </>
  );
}

export const ContractScreen = forVehicle(Contract);
