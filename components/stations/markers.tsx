import { countOf, type LatLon, type NearbyStation } from '@lamppost/core';
import { router } from 'expo-router';
import type { MapMarker } from '@/src/devices/map';
import { DOT_SIZE, RunnerDot } from './RunnerDot';
import { PIN_SIZE, StationPin } from './StationPin';

// Made once, since Android draws a marker again whenever its content is a new element.
const RUNNER_DOT = <RunnerDot />;
const PLAIN_PIN = <StationPin />;

export function runnerMarker(position: LatLon): MapMarker {
  return { id: 'runner', position, label: 'You are here', size: DOT_SIZE, content: RUNNER_DOT };
}

export function siteMarker(position: LatLon, label: string): MapMarker {
  return { id: label, position, label, size: PIN_SIZE, content: PLAIN_PIN };
}

export function stationMarker(station: NearbyStation, now: number): MapMarker {
  // A copy that has been offline since last week knows nothing of this one.
  const { runnerCount, runners } =
    now < station.resetsAt ? station : { runnerCount: 0, runners: [] };
  return {
    id: station.id,
    position: station,
    label: `${station.name}, ${countOf(runnerCount, 'runner')} this week`,
    size: PIN_SIZE,
    content: <StationPin runnerCount={runnerCount} runners={runners} />,
    onPress: () => router.navigate(`/stations/${station.id}`),
  };
}
