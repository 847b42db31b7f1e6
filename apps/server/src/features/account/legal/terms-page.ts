import { html, type Page } from '../../../http/html.ts';
import type { Operator } from './operator.ts';

export function buildTermsPage({ name, supportEmail }: Operator): Page {
  const content = html`
    <p>These terms are between you and ${name}. By creating an account you agree to them.</p>

    <h2>Not medical advice</h2>
    <p>
      Food Journal is a tool for reflection. It doesn’t diagnose, treat or monitor any condition. Recognised
      food, nutrition figures, patterns and the AI coach’s replies are estimates and can be wrong. Glucose
      readings can arrive hours late: never use them to decide on medication or insulin. Talk to a clinician
      about your health, and call your local emergency number in an emergency.
    </p>

    <h2>Your account and content</h2>
    <p>
      Keep your sign-in details to yourself. What you add stays yours, and we use it only as the
      <a href="/privacy">privacy notice</a> describes. Don’t upload anything unlawful, try to reach other
      people’s data or disrupt the service. We may close an account that does.
    </p>

    <h2>Plans</h2>
    <ul>
      <li>
        Plans are monthly subscriptions, billed by the App Store or Google Play at the price shown before you
        buy. They renew until you cancel in the store, which also handles refunds.
      </li>
      <li>
        A 7-day free trial is available once per store account. It becomes a paid plan unless you cancel at
        least 24 hours before it ends.
      </li>
      <li>Each plan includes a monthly number of AI coach messages. Unused messages don’t carry over.</li>
      <li>If your plan ends, you can still read and export your journal and delete your account.</li>
      <li>Deleting your account doesn’t cancel a subscription. Cancel it in the store.</li>
    </ul>

    <h2>Human coaches</h2>
    <p>
      Coaches are independent of us, and we don’t check their qualifications or advice. A coach can pay for
      client seats, and a client’s access through a seat lasts while the link and the seat do. Coaches must
      keep what they read confidential and use it only to support that client.
    </p>

    <h2>The service</h2>
    <p>
      We work to keep Food Journal available but can’t promise that it is never interrupted. Nothing here
      limits your rights as a consumer. Questions are welcome at
      <a href="mailto:${supportEmail}">${supportEmail}</a>.
    </p>
  `;
  return { title: 'Terms of use', content };
}
