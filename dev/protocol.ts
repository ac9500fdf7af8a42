// What the preview, the development build and the dev server tell each other.

export const DEV_SERVER_PORT = 4000;

export interface InboxMessage {
  id: number;
  channel: 'mail' | 'sms';
  to: string;
  subject: string;
  text: string;
  html: string;
  code: string | undefined;
  link: string | undefined;
}

export interface DevState {
  clockOffsetMs: number;
  inbox: InboxMessage[];
}

export interface TestLogin {
  email: string;
  name: string;
  note: string;
}

export interface AppleAccount {
  subject: string;
  email?: string;
}

/** Calls one of the dev server's own routes: a GET, or a POST if there is a body. */
export async function callDevServer<Answer>(
  serverUrl: string,
  path: string,
  body?: object,
): Promise<Answer> {
  const response = await fetch(
    `${serverUrl}/dev${path}`,
    body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) throw new Error(`The dev server answered ${path} with ${response.status}`);
  return (await response.json()) as Answer;
}
