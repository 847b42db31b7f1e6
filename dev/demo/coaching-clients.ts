export interface DemoMessage {
  sender: 'coach' | 'client';
  ageHours: number;
  body: string;
  /** Attaches the message to the last meal before it. */
  isComment?: boolean;
  isUnread?: boolean;
}

export interface DemoClient {
  email: string;
  displayName: string;
  dayCount?: number;
  /** The age of the coach's last review. */
  reviewAgeHours: number;
  /** The age at which the journal stops. */
  inactiveHours?: number;
  hasGlucose?: boolean;
  hasChallenges?: boolean;
  /** Oldest first. */
  messages?: DemoMessage[];
}

export const DEMO_CLIENT: DemoClient = {
  email: 'client@example.com',
  displayName: 'Maya O.',
  dayCount: 60,
  reviewAgeHours: 14,
  hasGlucose: true,
  hasChallenges: true,
  messages: [
    {
      sender: 'coach',
      ageHours: 52,
      body: 'Good to talk today, Maya. This week, just notice how your afternoons feel.',
    },
    { sender: 'client', ageHours: 50, body: 'Will do. The 3 o’clock dip is the one I’m curious about.' },
    { sender: 'coach', ageHours: 26, body: 'This looks lovely. Did it keep you going?', isComment: true },
    { sender: 'client', ageHours: 24, body: 'It did, for hours!' },
    { sender: 'coach', ageHours: 1.5, body: 'So much colour. How did you feel afterwards?', isComment: true },
    { sender: 'client', ageHours: 0.6, body: 'Much steadier than last week, actually.', isUnread: true },
    { sender: 'client', ageHours: 0.5, body: 'Could we talk about breakfasts on Monday?', isUnread: true },
  ],
};

export const OTHER_DEMO_CLIENTS: DemoClient[] = [
  {
    email: 'jonas@example.com',
    displayName: 'Jonas T.',
    reviewAgeHours: 20,
    messages: [
      { sender: 'coach', ageHours: 30, body: 'How was the first week back at work?' },
      {
        sender: 'client',
        ageHours: 3,
        body: 'Busy, but I took a proper lunch break every day.',
        isUnread: true,
      },
    ],
  },
  { email: 'priya@example.com', displayName: 'Priya R.', reviewAgeHours: 40 },
  { email: 'amara@example.com', displayName: 'Amara N.', reviewAgeHours: 24 },
  { email: 'tom@example.com', displayName: 'Tom W.', reviewAgeHours: 18 },
  { email: 'elif@example.com', displayName: 'Elif Y.', reviewAgeHours: 16 },
  { email: 'hugo@example.com', displayName: 'Hugo B.', reviewAgeHours: 15 },
  { email: 'chloe@example.com', displayName: 'Chloé D.', reviewAgeHours: 0 },
  { email: 'kenji@example.com', displayName: 'Kenji M.', reviewAgeHours: 0, inactiveHours: 24 },
  { email: 'nora@example.com', displayName: 'Nora F.', reviewAgeHours: 0 },
  { email: 'ravi@example.com', displayName: 'Ravi S.', reviewAgeHours: 0 },
  {
    email: 'sam@example.com',
    displayName: 'Sam L.',
    dayCount: 14,
    reviewAgeHours: 0,
    inactiveHours: 6 * 24,
    messages: [
      { sender: 'coach', ageHours: 40, body: 'Enjoy the trip, Sam. No need to log a thing.', isUnread: true },
    ],
  },
];
