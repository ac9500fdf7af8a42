import type { AddressInfo } from 'node:net';
import type { SmsSender } from '@lamppost/server/platform/sms';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { InboxMessage } from '../protocol';

/** Takes mail over real SMTP, and texts in place of a gateway. */
export interface Inbox {
  smtpUrl: string;
  sms: SmsSender;
  messages: InboxMessage[];
  lastTo: (address: string) => InboxMessage | undefined;
  /** Set one to make that channel refuse everything. */
  down: { mail: boolean; sms: boolean };
  stop: () => Promise<void>;
}

export async function startInbox(): Promise<Inbox> {
  const messages: InboxMessage[] = [];
  const down = { mail: false, sms: false };

  function keep(message: Omit<InboxMessage, 'id' | 'code' | 'link'>): void {
    const code = /(?<!\S)\d{6}\b/.exec(message.text)?.[0];
    const link = /https?:\/\/\S+/.exec(message.text)?.[0];
    messages.push({ ...message, id: messages.length, code, link });
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, accept) => accept(down.mail ? new Error('Mail is down') : null),
    onData(stream, { envelope }, accept) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo) {
          keep({ channel: 'mail', to: address, subject, text, html: html || '' });
        }
        accept();
      }, accept);
    },
  });
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    sms: {
      send(to, text) {
        if (down.sms) return Promise.reject(new Error('The SMS gateway is down'));
        keep({ channel: 'sms', to, subject: 'Text message', text, html: '' });
        return Promise.resolve();
      },
    },
    messages,
    lastTo: (address) => messages.findLast(({ to }) => to === address),
    down,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
