import { countOf, formatNumber } from '@lamppost/core';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { RawContact } from '@/src/devices/contacts';
import { DEMO_BOOK, LATECOMERS, savedContact } from '../../demo/addressBook';
import { callDevServer } from '../../protocol';
import { serverUrl } from '../serverUrl';
import { contactControls } from '../standIns/contacts';
import { Action, PanelSection, Select } from './parts';

const { book, consent, setAccess, setBook } = contactControls;

const ANSWERS = {
  granted: 'Allowed',
  limited: 'Limited',
  denied: 'Denied',
  blocked: 'Denied for good',
};

const toLine = ({ name, phones, emails }: RawContact): string =>
  [name, ...phones, ...emails].join(' | ');

function fromLine(line: string): RawContact {
  const [name = '', ...fields] = line.split('|').map((part) => part.trim());
  return savedContact(name || null, ...fields);
}

function BookEditor({ lines }: { lines: string }): ReactNode {
  const [draft, setDraft] = useState(lines);
  const save = (): void =>
    book.setState({ saved: draft.split('\n').filter(Boolean).map(fromLine) });
  return (
    <details>
      <summary>Edit the address book</summary>
      <p>One contact a line: name | number | e-mail</p>
      <textarea
        aria-label="Address book"
        rows={10}
        cols={60}
        wrap="off"
        value={draft}
        onChange={(event) => setDraft(event.target.value)}
      />
      <Action onClick={save} disabled={draft === lines}>
        Save the book
      </Action>
    </details>
  );
}

function Joiner(): ReactNode {
  const [count, setCount] = useState(0);
  const [latest, next] = [LATECOMERS[count - 1], LATECOMERS[count]];

  async function join(): Promise<void> {
    await callDevServer(serverUrl, '/contacts/join', next);
    setCount(count + 1);
  }
  return (
    <>
      <Action onClick={join} disabled={!next}>
        Make a contact join
      </Action>
      {latest && (
        <p>
          <b>{latest.name}</b> has joined. Tap “Check again” under Friends, or skip a day.
        </p>
      )}
    </>
  );
}

export function ContactsSection(): ReactNode {
  const { access, answer } = useStore(consent);
  const { saved, madeUp } = useStore(book);
  const lines = saved.map(toLine).join('\n');
  return (
    <PanelSection title="Contacts">
      <Select
        label="Contacts access"
        value={access}
        options={{ undetermined: 'Not asked yet', ...ANSWERS }}
        onChange={setAccess}
      />
      <Select
        label="Answer to its prompt"
        value={answer}
        options={ANSWERS}
        onChange={(chosen) => consent.setState({ answer: chosen })}
      />
      <p>
        The phone holds <b>{countOf(saved.length + madeUp, 'contact')}</b>. A free number to verify
        is <b>202-555-0177</b>.
      </p>
      <div className="row">
        <Action onClick={() => setBook(DEMO_BOOK)}>Demo book</Action>
        <Action onClick={() => setBook([])}>Empty</Action>
        {[5000, 20_000].map((size) => (
          <Action key={size} onClick={() => setBook(DEMO_BOOK, size)}>
            {formatNumber(size)}
          </Action>
        ))}
      </div>
      <BookEditor key={lines} lines={lines} />
      <Joiner />
    </PanelSection>
  );
}
