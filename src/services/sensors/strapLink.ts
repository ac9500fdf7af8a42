import { parseBatteryLevel, parseHeartRate, SECOND_MS } from '@lamppost/core';
import type { Devices } from '@/src/devices';
import type { Unsubscribe } from '@/src/devices/observable';

const READING_LASTS_MS = 5 * SECOND_MS;
const RETRY_MS = 10 * SECOND_MS;

export interface Pulse {
  status: 'connecting' | 'connected' | 'lost';
  /** Also null while a connected sensor has no reading, as when it is off the skin. */
  bpm: number | null;
}

interface LinkListener {
  onPulse: (pulse: Pulse) => void;
  onBattery: (percent: number) => void;
}

export interface StrapLink {
  /** Acts on the time that has passed. The link has no timer of its own. */
  check: () => void;
  close: () => void;
}

/** A connection that is made anew after every 10 s without a word from the sensor. */
export function openStrapLink(
  { clock, heartRate }: Pick<Devices, 'clock' | 'heartRate'>,
  deviceId: string,
  listener: LinkListener,
): StrapLink {
  let pulse: Pulse = { status: 'connecting', bpm: null };
  let waitingSince = clock.now();
  const waitAnew = (): void => void (waitingSince = clock.now());

  function report(status: Pulse['status'], bpm: number | null = null): void {
    pulse = { status, bpm };
    listener.onPulse(pulse);
  }

  const connect = (): Unsubscribe =>
    heartRate.connect(deviceId, {
      // A silent sensor connects too, so only a measurement ends "lost".
      onOpen: waitAnew,
      onEnd: () => report('lost'),
      onMeasurement(bytes) {
        waitAnew();
        report('connected', parseHeartRate(bytes));
      },
      onBattery(bytes) {
        const percent = parseBatteryLevel(bytes);
        if (percent !== null) listener.onBattery(percent);
      },
    });
  let disconnect = connect();

  return {
    close: () => disconnect(),
    check() {
      // The phone's clock can be set back.
      const waitedMs = Math.abs(clock.now() - waitingSince);
      if (waitedMs >= RETRY_MS) {
        report('lost');
        waitAnew();
        disconnect();
        disconnect = connect();
      } else if (waitedMs >= READING_LASTS_MS && pulse.bpm !== null) report('connected');
    },
  };
}
