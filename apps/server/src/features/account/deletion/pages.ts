import { html, type Html, type Page } from '../../../http/html.ts';

const TITLE = 'Delete your account';

const BILLING_NOTICE = html`<p>
  Deleting your account doesn’t cancel a subscription. Cancel it in the
  <a href="https://apps.apple.com/account/subscriptions">App Store</a> or
  <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.
</p>`;

function renderError(message: string | undefined): Html {
  return message ? html`<p role="alert">${message}</p>` : html``;
}

export function buildAddressPage(errorMessage?: string): Page {
  const content = html`
    <p>
      This erases your journal, photos, health data and conversations within 30 days, and can’t be undone. To
      keep a copy, first choose “Export my journal” in the app’s Settings.
    </p>
    ${BILLING_NOTICE}
    <form method="post" action="/delete-account">
      ${renderError(errorMessage)}
      <label>E-mail <input name="email" type="email" autocomplete="email" required /></label>
      <button class="button">E-mail me a code</button>
    </form>
  `;
  return { title: TITLE, content };
}

export function buildCodePage(email: string, errorMessage?: string): Page {
  const content = html`
    <p>We’ve sent a code to <b>${email}</b>.</p>
    <form method="post" action="/delete-account/confirmation">
      ${renderError(errorMessage)}
      <input name="email" type="hidden" value="${email}" />
      <label>Code <input name="code" inputmode="numeric" autocomplete="one-time-code" required /></label>
      <label>
        Password, only if you never confirmed this address
        <input name="password" type="password" autocomplete="current-password" />
      </label>
      <button class="button destructive">Delete my account for good</button>
    </form>
    <p><a href="/delete-account">Start again</a></p>
  `;
  return { title: TITLE, content };
}

export function buildDeletedPage(): Page {
  const content = html`<p>You’re signed out everywhere, and your data is being erased.</p>
    ${BILLING_NOTICE}`;
  return { title: 'Your account is deleted', content };
}
