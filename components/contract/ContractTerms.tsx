import type { ReactNode } from 'react';

import { UNIT_WORDS } from '@/constants/words';
import { useWording } from '@/hooks/useWording';
import type { Unit } from '@/rules/records';
import type { LeaseStanding } from '@/rules/standing';
import { formatDay } from '@/utils/dates';

import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Section } from '../ui/Section';

const TOLERANCE_NOTES = {
  deducted: 'deducted from any excess',
  threshold: 'past it, all the excess is billed',
};

interface ContractTermsProps {
  standing: LeaseStanding;
  unit: Unit;
}

export function ContractTerms({
  standing: { lease, current },
  unit,
}: ContractTermsProps): ReactNode {
  const words = useWording();
  const { yearlyAllowance, excessPrice, tolerance } = lease;

  return (
    <Section title="Your contract">
      <Card>
        <Fact
          label="Dates"
          value={`${formatDay(lease.startDate)} to ${formatDay(lease.endDate)}`}
        />
        <Fact label="Days left" value={words.number(current.daysLeft)} />
        <Fact
          label="Cap"
          value={words.distance(lease.cap, unit)}
          note={yearlyAllowance ? `${words.distance(yearlyAllowance, unit)} a year` : null}
        />
        <Fact label="Odometer at start" value={words.distance(lease.startOdometer, unit)} />
        {excessPrice !== null && (
          <Fact
            label="Excess price"
            value={`${words.price(excessPrice, lease.currency)} per ${UNIT_WORDS[unit].one}`}
          />
        )}
        {tolerance && (
          <Fact
            label="Free tolerance"
            value={words.distance(tolerance.distance, unit)}
            note={TOLERANCE_NOTES[tolerance.kind]}
          />
        )}
      </Card>
    </Section>
  );
}
