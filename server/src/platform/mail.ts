import { palettes, SECOND_MS } from '@lamppost/core';
import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  paragraphs: string[];
  link?: { label: string; url: string };
  code?: { lead: string; digits: string };
  footnote?: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
}

const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function asText({ paragraphs, link, code, footnote }: Mail): string {
  return [
    ...paragraphs,
    link && `${link.label}:\n${link.url}`,
    code && `${code.lead}\n${code.digits}`,
    footnote,
  ]
    .filter(Boolean)
    .join('\n\n');
}

function asHtml({ paragraphs, link, code, footnote }: Mail): string {
  const colors = palettes.light;
  const paragraph = (text: string, style = ''): string =>
    `<p style="${style}">${escapeHtml(text)}</p>`;
  const button = `display:inline-block;padding:14px 24px;border-radius:14px;font-weight:700;text-decoration:none;background:${colors.lamp};color:${colors.onLamp}`;
  return [
    `<div style="max-width:480px;margin:auto;padding:24px;font:16px/1.5 system-ui,sans-serif;background:${colors.background};color:${colors.text}">`,
    paragraph('Lamppost', 'font-size:24px;font-weight:900'),
    ...paragraphs.map((text) => paragraph(text)),
    link &&
      `<p><a href="${escapeHtml(link.url)}" style="${button}">${escapeHtml(link.label)}</a></p>`,
    code && paragraph(code.lead),
    code && paragraph(code.digits, 'font-size:32px;font-weight:900;letter-spacing:4px'),
    footnote && paragraph(footnote, `font-size:14px;color:${colors.muted}`),
    '</div>',
  ]
    .filter(Boolean)
    .join('\n');
}

export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const patience = 10 * SECOND_MS;
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: patience,
    greetingTimeout: patience,
    socketTimeout: patience,
  });
  return {
    async send(mail) {
      await transport.sendMail({
        from: { name: 'Lamppost', address: fromAddress },
        to: { name: '', address: mail.to },
        subject: mail.subject,
        text: asText(mail),
        html: asHtml(mail),
      });
    },
  };
}
