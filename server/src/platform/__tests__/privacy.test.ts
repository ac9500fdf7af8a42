import { startInbox } from '@lamppost/dev/server/inbox';
import { DrizzleQueryError } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { describeError } from '../log';
import { createSmtpMailer } from '../mail';

test('a logged error holds no address, number, position, id or query value', () => {
  const cause = new Error(
    'mia@example.com +12025550143 47.1399 0b5f6c1e-8a53-4c0f-9d55-3c1f0e7a9b21 failed',
  );
  const logged = describeError(
    new DrizzleQueryError('insert', ['A title\n    at the lake'], cause),
  );

  expect(logged.message).toBe('… +… … … failed');
  expect(logged.stack).toContain('privacy.test.ts');
  expect(logged.stack).not.toContain('lake');
});

test('text in a mail stays text', async () => {
  const inbox = await startInbox();
  onTestFinished(inbox.stop);
  const typed = '<img src=x> & "100%_" ليلى 🏃‍♀️';
  await createSmtpMailer(inbox.smtpUrl, 'hello@lamppost.example').send({
    to: 'mia@example.com',
    subject: 'Hello',
    paragraphs: [typed],
  });

  const { text, html } = inbox.lastTo('mia@example.com');
  expect(text).toContain(typed);
  expect(html).toContain('&#60;img src=x&#62; &#38; &#34;100%_&#34; ليلى 🏃‍♀️');
});
