import { accountsApi, type FollowPolicy } from '@lamppost/core';
import { useState, type ReactNode } from 'react';
import { useServices } from '@/src/hooks/useServices';
import { useSessionState } from '@/src/store/accountStore';
import { callDevServer } from '../../protocol';
import { Action, PanelSection } from './parts';

export function FollowingSection(): ReactNode {
  const { api, session, devices } = useServices();
  const { account } = useSessionState();
  const [lastName, setLastName] = useState<string>();
  if (account?.standing !== 'active') return null;
  const isOpen = account.followPolicy === 'anyone';

  const sendAdmirer = async (followPolicy: FollowPolicy): Promise<void> => {
    await session.update(await api.call(accountsApi.update, { body: { followPolicy } }));
    const { name } = await callDevServer<{ name: string }>(devices.serverUrl, '/followers', {
      runnerId: account.id,
    });
    setLastName(name);
  };

  return (
    <PanelSection title="Other runners">
      <div className="row">
        <Action onClick={() => sendAdmirer('approved')}>Someone asks to follow</Action>
        {isOpen && <Action onClick={() => sendAdmirer('anyone')}>Someone follows</Action>}
      </div>
      {isOpen && <p>Asking first switches this account to “Only people I approve”.</p>}
      {lastName && <p>That was {lastName}.</p>}
    </PanelSection>
  );
}
