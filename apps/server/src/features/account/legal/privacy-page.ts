import { html, type Page } from '../../../http/html.ts';
import type { Operator } from './operator.ts';

export function buildPrivacyPage({ name, supportEmail }: Operator): Page {
  const content = html`
    <p>
      Food Journal is run by ${name}. Your journal is yours: we show no ads, sell no data and use no analytics
      or tracking services.
    </p>

    <h2>What we store</h2>
    <ul>
      <li>
        <b>Your account:</b> e-mail address, name, goals, time zone and settings. We keep only a hash of your
        password.
      </li>
      <li>
        <b>Your journal:</b> meals, photos, moods, water, movement, sleep and challenges. We remove the
        location and other metadata from every photo.
      </li>
      <li>
        <b>Health data that you connect:</b> blood glucose from Apple Health or Health Connect, and workouts
        and sleep from WHOOP. We only read these sources, and only to show the data in your journal, insights
        and coaching. WHOOP’s access tokens are encrypted.
      </li>
      <li>
        <b>Conversations</b> with the AI coach and with a human coach. If you report a reply of the AI coach,
        we may read it and the question before it.
      </li>
      <li>
        <b>Your plan:</b> the subscription’s status and the store’s reference for it. We never see payment
        details.
      </li>
      <li>
        <b>Technical data:</b> your signed-in sessions, and a notification token if you have a coach or
        clients and allow notifications. To limit repeated attempts at passwords and codes, we keep a hash of
        your IP address and of the e-mail address you type for up to two days. Our logs hold no journal text.
      </li>
    </ul>
    <p>
      Your phone keeps recent weeks, photos, challenges and conversations, changes that are waiting to sync,
      your reminder times and your latest export. Signing out or deleting your account on that phone removes
      them. If a session ends in any other way, they stay until you sign out there or remove the app.
    </p>

    <h2>Who receives it</h2>
    <ul>
      <li>
        <b>Anthropic</b>, only while Smart Features are on and after you have agreed. It receives a meal’s
        photo to recognise the food. When you write to the AI coach, it receives your recent messages, your
        goals and challenges, and up to 180 days of your journal, including private entries, glucose and WHOOP
        data. We don’t send it your account’s name or e-mail address. You can turn Smart Features off in
        Settings at any time.
      </li>
      <li>
        <b>Your human coach</b>, only after you enter their code and agree. They see your name and your
        journal from the date you choose, including photos, glucose, WHOOP data, challenges and patterns. They
        never see your e-mail address, entries that you mark private or your chat with the AI coach. Either of
        you can end the link, and their access ends at once.
      </li>
      <li>
        <b>Your clients</b>, if you are a coach. Anyone who enters one of your codes sees your name, or your
        e-mail address if you have set no name. A former client keeps your messages and comments until either
        of you deletes their account.
      </li>
      <li><b>Apple or Google</b>, to check your subscription. They receive a random id of your account.</li>
      <li>
        <b>Expo, Apple and Google</b>, to deliver notifications. These contain no health data or message text.
      </li>
      <li><b>Our hosting and e-mail providers</b>, to run the service and send sign-in links.</li>
    </ul>

    <h2>Your choices</h2>
    <ul>
      <li><b>Export</b> everything from Settings, with or without a plan.</li>
      <li>
        <b>Correct or delete</b> any entry. Deleting a meal also deletes its photo. We keep only a deleted
        entry’s id, so that a sync can’t bring it back.
      </li>
      <li>
        <b>Disconnect</b> a health source or a coach in Settings. You choose whether the imported glucose
        readings or WHOOP entries stay in your journal.
      </li>
      <li>
        <b>Delete your account</b> in Settings or <a href="/delete-account">on the web</a>. Access ends at
        once. We end WHOOP’s connection and erase your records and photos, normally within minutes and always
        within 30 days.
      </li>
    </ul>
    <p>We keep your journal for as long as you have an account, with or without a plan.</p>

    <h2>Contact</h2>
    <p>
      Write to <a href="mailto:${supportEmail}">${supportEmail}</a> with any question or request about your
      data. You can also complain to your data protection authority.
    </p>
  `;
  return { title: 'Privacy notice', content };
}
