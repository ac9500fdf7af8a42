import { createRoot } from 'react-dom/client';
import { ServicesContext } from '@/src/hooks/useServices';
import type { Services } from '@/src/services';
import { ConsoleSection } from './ConsoleSection';
import { ContactsSection } from './ContactsSection';
import { FollowingSection } from './FollowingSection';
import { GpsSection } from './GpsSection';
import { InboxSection } from './InboxSection';
import { LoginsSection } from './LoginsSection';
import { PhoneSection } from './PhoneSection';
import { SensorsSection } from './SensorsSection';
import { ShareSection } from './ShareSection';

export function showPanel(services: Services): void {
  // The body is the phone, so the panel stands beside it.
  const host = Object.assign(document.createElement('aside'), { id: 'panel' });
  document.documentElement.append(host);

  createRoot(host).render(
    <ServicesContext value={services}>
      <div>
        <LoginsSection />
        <InboxSection />
        <ShareSection />
        <GpsSection />
        <SensorsSection />
        <PhoneSection />
        <ContactsSection />
        <FollowingSection />
        <ConsoleSection />
      </div>
    </ServicesContext>,
  );
}
