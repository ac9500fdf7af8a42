import { once } from 'node:events';
import { createServer } from 'node:http';

/** Answers like Kannel's `sendsms`, and delivers to the inbox. */
export async function startKannel(inbox) {
  const server = createServer((request, response) => {
    const query = new URL(request.url, 'http://127.0.0.1').searchParams;
    inbox.sms.send(query.get('to'), query.get('text')).then(
      () => response.writeHead(202).end('0: Accepted for delivery'),
      () => response.writeHead(503).end('Temporal failure, try again later.'),
    );
  });
  const listen = (port) => once(server.listen(port, '127.0.0.1').unref(), 'listening');
  await listen(0);
  const { port } = server.address();
  return {
    url: `http://127.0.0.1:${port}/cgi-bin/sendsms?username=lamppost&password=kannelpassword`,
    start: () => listen(port),
    stop: () => once(server.close(), 'close'),
  };
}
