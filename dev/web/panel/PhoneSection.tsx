import { countOf, DAY_MS, SECOND_MS } from '@lamppost/core';
import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useNow } from '@/src/hooks/useNow';
import { useServices } from '@/src/hooks/useServices';
import { callDevServer } from '../../protocol';
import { skipTime } from '../controls';
import { serverUrl } from '../serverUrl';
import { foreground, online } from '../standIns/system';
import { Action, PanelSection, Toggle } from './parts';

/** Skipping leaves the new week's boards empty, so that the reset can be seen. */
function CatchUp(): ReactNode {
  const { queryClient } = useServices();
  const [isBusy, setBusy] = useState(false);

  async function catchUp(): Promise<void> {
    setBusy(true);
    await callDevServer(serverUrl, '/catch-up', {}).finally(() => setBusy(false));
    await queryClient.invalidateQueries();
  }

  return (
    <Action disabled={isBusy} onClick={catchUp}>
      {isBusy ? 'They’re running…' : 'Fill the skipped days with runs'}
    </Action>
  );
}

export function PhoneSection(): ReactNode {
  const now = useNow(SECOND_MS);
  return (
    <PanelSection title="Phone and clock">
      <Toggle label="Network" value={useStore(online)} onChange={online.setState} />
      <Toggle
        label="App in the foreground"
        value={useStore(foreground)}
        onChange={foreground.setState}
      />
      <p>
        For the app and the server it is <b>{format(now, 'EEEE, MMMM d, h:mm a')}</b>.
      </p>
      <div className="row">
        {[1, 7, 14].map((days) => (
          <Action key={days} onClick={() => skipTime(days * DAY_MS)}>
            Skip {countOf(days, 'day')}
          </Action>
        ))}
        <CatchUp />
      </div>
    </PanelSection>
  );
}
