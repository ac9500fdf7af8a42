import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/src/hooks/useServices';
import type { Recorder } from '@/src/services/runs/recorder';
import { useOpenRun } from '@/src/store/liveRunStore';
import { readGpx } from '../../gpx';
import type { Waypoint } from '../../waypoints';
import { clock } from '../standIns/clock';
import { gpsControls } from '../standIns/location';
import { dash, play, playback, runLoop, stop } from '../standIns/locationPlayback';
import { isMoving } from '../standIns/locationUpdates';
import { NextStep } from './NextStep';
import { Action, PanelSection, Select } from './parts';

const LOOPS = {
  1000: 'Street loop, about 1 km',
  3400: 'Street loop, about 3.4 km',
  5200: 'Street loop, about 5.2 km',
  10000: 'Street loop, about 10 km',
};
const STROLL_S_PER_KM = 1200;

async function playFile(segments: Waypoint[][], recorder: Recorder): Promise<void> {
  for (const [index, points] of segments.entries()) {
    const [paused, resumed] = [segments[index - 1]?.at(-1), points[0]];
    if (paused && resumed) {
      await recorder.pause();
      clock.advance(Math.max(0, resumed.t - paused.t));
      gpsControls.moveTo(resumed);
      await recorder.resume();
    }
    if (!(await play(points))) return;
  }
}

export function RunSection(): ReactNode {
  const { recorder } = useServices();
  const { speed } = useStore(playback);
  const isUnderWay = useStore(isMoving);
  const hasRun = useOpenRun(({ phase }) => phase !== 'finished') ?? false;
  const [route, setRoute] = useState('3400');
  const [file, setFile] = useState<{ name: string; segments: Waypoint[][] }>();
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  useEffect(() => {
    if (!hasRun) stop();
  }, [hasRun]);

  async function attempt(work: Promise<void>): Promise<void> {
    setBusy(true);
    setFailure(undefined);
    await work.catch((error: unknown) => setFailure((error as Error).message));
    setBusy(false);
  }

  async function load(picked: File | undefined): Promise<void> {
    if (!picked) return;
    const segments = readGpx(await picked.text());
    setFile({ name: picked.name, segments });
    setRoute('file');
    if (segments[0]?.[0]) gpsControls.moveTo(segments[0][0]);
  }

  const setOff = (): Promise<void> =>
    file && route === 'file' ? playFile(file.segments, recorder) : runLoop(Number(route));
  const canMove = hasRun && !isBusy;

  return (
    <PanelSection title="Go for a run">
      <NextStep />
      <div className="row">
        <Action isMain={canMove} disabled={!canMove} onClick={() => attempt(setOff())}>
          Play
        </Action>
        <Action disabled={!isUnderWay} onClick={stop}>
          Stop
        </Action>
        <Action
          title="Takes two minutes on the clock"
          disabled={!canMove}
          onClick={() => attempt(dash(100, STROLL_S_PER_KM))}
        >
          Walk 100 m
        </Action>
      </div>
      <Select<string>
        label="Route"
        value={route}
        options={{ ...LOOPS, ...(file && { file: file.name }) }}
        onChange={setRoute}
      />
      <label>
        Speed: {speed}×
        <input
          type="range"
          min={1}
          max={100}
          value={speed}
          onChange={({ target }) => playback.setState({ speed: target.valueAsNumber })}
        />
      </label>
      <label>
        Or a GPX file, chosen before Start run
        <input
          type="file"
          accept=".gpx"
          disabled={isBusy}
          onChange={({ target }) => void attempt(load(target.files?.[0]))}
        />
      </label>
      {failure && (
        <p role="alert">
          <b>{failure}</b>
        </p>
      )}
    </PanelSection>
  );
}
