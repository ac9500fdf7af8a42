import { PRIVACY_TRIM_M } from '@lamppost/core';
import type { ReactNode } from 'react';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { usePrivacyZone } from '@/src/feed/usePrivacyZone';

const STEP_M = 100;
const { min, max } = PRIVACY_TRIM_M;
const CHOICES = Array.from({ length: (max - min) / STEP_M + 1 }, (_, step) => {
  const value = min + step * STEP_M;
  return { value, label: `${value} m` };
});

export function PrivacyZoneSettings(): ReactNode {
  const { trimM, setTrimM } = usePrivacyZone();
  return (
    <Section
      label="Privacy zone"
      note={`Others don’t see your routes within ${trimM} m of where you start and finish, on old runs too. That stops a glance, but someone who studies your routes can still find your street, and a check-in shows that you started near the station.`}
    >
      <Segmented label="Privacy zone" choices={CHOICES} value={trimM} onChange={setTrimM} />
    </Section>
  );
}
