import { generateJournal, storeJournal } from '@food-journal/demo/journal.ts';
import type { LiveServer } from '../live/live-server.ts';
import { resetInviteCodeLimit } from '../live/reset-invite-code-limit.ts';
import { insertAnsweredMessage, insertUsedCount } from '../server/ai-coach.ts';
import { insertRevokedStrapConnection } from '../server/strap-connection.ts';
import { insertTestUser } from '../server/test-user.ts';

/** What a screen test can do in the server's process, through `runServerCommand`. Input and output are JSON. */
export const serverCommands = {
  insertRevokedStrapConnection: (server: LiveServer, { userId }) =>
    insertRevokedStrapConnection(server.dependencies, userId),
  insertAnsweredMessage: (server: LiveServer, input) => insertAnsweredMessage(server.dependencies, input),
  insertUsedCount: (server: LiveServer, input) => insertUsedCount(server.dependencies, input),
  insertGeneratedJournal: ({ dependencies }: LiveServer, { userId, dayCount }) =>
    storeJournal(dependencies, userId, generateJournal(dependencies.clock, userId, dayCount), new Map()),
  async insertUser({ dependencies }: LiveServer, options) {
    await resetInviteCodeLimit(dependencies);
    return insertTestUser(dependencies, options);
  },
  listMails: (server: LiveServer, { to }) => server.mails.filter((mail) => mail.to === to),
};
