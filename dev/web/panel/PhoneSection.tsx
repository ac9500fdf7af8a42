import { countOf, DAY_MS, SECOND_MS } from '@lamppost/core';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useNow } from '@/src/hooks/useNow';
import { skipTime } from '../controls';
import { foreground, online } from '../standIns/system';
import { Action, PanelSection, Toggle } from './parts';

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
      </div>
    </PanelSection>
  );
}
