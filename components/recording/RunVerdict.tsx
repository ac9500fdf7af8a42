import { formatKm, UNCOUNTED_SENTENCES, whyIneligible, type RunAnalysis } from '@lamppost/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useCheckIn } from '@/src/runs/useCheckIn';
import type { OpenRun } from '@/src/services/runs/recording';

/** Where the run will count, or why it will not. */
export function RunVerdict({ run, analysis }: { run: OpenRun; analysis: RunAnalysis }): ReactNode {
  const station = useCheckIn(run, analysis.checkInFix);
  const reason = whyIneligible(analysis);
  if (reason !== null || station === null)
    return <Banner text={UNCOUNTED_SENTENCES[reason ?? 'noStation']} />;
  return (
    station && (
      <Banner
        icon={MapPin}
        text={`Saving adds ${formatKm(analysis.distanceM)} km to ${station.name}.`}
      />
    )
  );
}
