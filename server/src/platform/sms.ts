export interface SmsSender {
  /** `to` is in E.164 form. Rejects when the gateway does not take the text. */
  send: (to: string, text: string) => Promise<void>;
}
