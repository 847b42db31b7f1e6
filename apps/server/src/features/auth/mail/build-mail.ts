import { MAIL_LIFETIME_MINUTES } from '@food-journal/core';
import { html } from '../../../http/html.ts';
import type { Mail } from './mailer.ts';
import type { MailSecrets, SignInRequest } from './sign-in-requests.ts';

interface MailTexts {
  subject: string;
  instruction: string;
  /** Absent when the mail has only a code. */
  linkLabel?: string;
}

const MAIL_TEXTS: Record<SignInRequest['purpose'], MailTexts> = {
  sign_in: {
    subject: 'Sign in to Food Journal',
    instruction: 'Type this code into the app, or open the link on your phone.',
    linkLabel: 'Sign in',
  },
  confirm_email: {
    subject: 'Confirm your e-mail address',
    instruction: 'Type this code into Food Journal, or open the link on your phone.',
    linkLabel: 'Confirm my address',
  },
  delete_account: {
    subject: 'Delete your Food Journal account',
    instruction: 'To delete your account and everything in it, type this code into the page you have open.',
  },
};

const FOOTNOTE = `It works once, for ${MAIL_LIFETIME_MINUTES} minutes. Never share it. If you didn’t ask for it, you can ignore this e-mail.`;

export function buildMail(
  { email, purpose }: SignInRequest,
  { token, code }: MailSecrets,
  publicUrl: string,
): Mail {
  const texts = MAIL_TEXTS[purpose];
  const link = `${publicUrl}/sign-in?token=${token}`;
  const linkParagraphs = texts.linkLabel ? [`${texts.linkLabel}:\n${link}`] : [];
  return {
    to: email,
    subject: texts.subject,
    text: [texts.instruction, code, ...linkParagraphs, FOOTNOTE].join('\n\n'),
    html: renderHtml(texts, code, link),
  };
}

// Styles are inline, because many mail clients remove a style element.
function renderHtml({ subject, instruction, linkLabel }: MailTexts, code: string, link: string): string {
  const button = linkLabel
    ? html`<a
        href="${link}"
        style="display: block; padding: 15px; border-radius: 26px; background: #5c2d57; color: #ffffff; font-weight: 600; text-decoration: none"
        >${linkLabel}</a
      >`
    : '';
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${subject}</title>
      </head>
      <body
        style="margin: 0; padding: 32px 20px; background: #faf7f2; color: #221c20; font: 16px/22px Helvetica, Arial, sans-serif"
      >
        <div
          style="max-width: 400px; margin: 0 auto; padding: 32px 24px; border-radius: 20px; background: #ffffff; text-align: center"
        >
          <p style="margin: 0; color: #5c2d57; font-weight: 600">Food Journal</p>
          <h1 style="font: 600 26px/32px Georgia, serif">${subject}</h1>
          <p>${instruction}</p>
          <p
            style="padding: 16px; border-radius: 14px; background: #f1ece4; font: 600 32px/38px Menlo, monospace; letter-spacing: 6px"
          >
            ${code}
          </p>
          ${button}
          <p style="margin: 24px 0 0; color: #6b6168; font-size: 14px">${FOOTNOTE}</p>
        </div>
      </body>
    </html>`.markup;
}
