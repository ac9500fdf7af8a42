import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createKannelSender } from '../sms';

async function gatewayAnswering(status, text) {
  const queries = [];
  const gateway = createServer((request, response) => {
    queries.push(Object.fromEntries(new URL(request.url, 'http://gateway').searchParams));
    response.writeHead(status, { connection: 'close' }).end(text);
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void gateway.close());
  const url = `http://127.0.0.1:${gateway.address().port}/cgi-bin/sendsms?username=lamppost&password=a%26b`;
  return { queries, sender: createKannelSender(url) };
}

test('adds the number and the text to the operator’s own query', async () => {
  const { queries, sender } = await gatewayAnswering(202, '0: Accepted for delivery');
  await sender.send('+12025550143', 'a&to=b');
  expect(queries).toEqual([
    { username: 'lamppost', password: 'a&b', to: '+12025550143', text: 'a&to=b' },
  ]);
});

test.each([
  [400, 'Sender missing and no global set, rejected'],
  [403, 'Authorization failed for sendsms'],
  [503, 'Try again later'],
  [200, 'Some other web server'],
])('takes %i as a failure, and passes on why', async (status, text) => {
  const { sender } = await gatewayAnswering(status, text);
  await expect(sender.send('+12025550143', 'Hi')).rejects.toThrow(`${status}: ${text}`);
});
