import {
  formatKm,
  inSentence,
  UNCOUNTED_SENTENCES,
  whyIneligible,
  type RunAnalysis,
} from '@lamppost/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useCheckIn } from '@/src/runs/useCheckIn';
import type { OpenRun } from '@/src/services/runs/recording';

const MAY_CHECK_IN = 'If this run started at a station, it checks in there when it uploads.';

/** Where the run will count, or why it will not. */
export function RunVerdict({ run, analysis }: { run: OpenRun; analysis: RunAnalysis }): ReactNode {
  const checkIn = useCheckIn(run, analysis.checkInFix);
  const reason = whyIneligible(analysis);
  if (reason !== null) return <Banner text={UNCOUNTED_SENTENCES[reason]} />;
  if (!checkIn) return null;
  const { station, isCertain } = checkIn;
  if (!station) return <Banner text={isCertain ? UNCOUNTED_SENTENCES.noStation : MAY_CHECK_IN} />;
  return (
    <Banner
      icon={MapPin}
      text={`Saving adds ${formatKm(analysis.distanceM)} km to ${inSentence(station.name)}.`}
    />
  );
}
