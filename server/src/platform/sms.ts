import { SECOND_MS } from '@lamppost/core';

export interface SmsSender {
  /** `to` is in E.164 form. Rejects when the gateway does not take the text. */
  send: (to: string, text: string) => Promise<void>;
}

const ACCEPTED = 202;
const PATIENCE_MS = 10 * SECOND_MS;

/** `gatewayUrl` is Kannel's `/cgi-bin/sendsms`, with `username` and `password` in its query. */
export function createKannelSender(gatewayUrl: string): SmsSender {
  return {
    async send(to, text) {
      const url = new URL(gatewayUrl);
      url.searchParams.set('to', to);
      url.searchParams.set('text', text);
      const response = await fetch(url, {
        redirect: 'error',
        signal: AbortSignal.timeout(PATIENCE_MS),
      });
      const answer = await response.text();
      if (response.status !== ACCEPTED)
        throw new Error(`Kannel answered ${response.status}: ${answer}`);
    },
  };
}
