import { randomUUID } from 'node:crypto';
import { buildRequest, endpoints, type EndpointName } from '@food-journal/core';
import { buildNewEntry, TEST_WEEK } from '../support/entries.ts';
import { buildNewMessage } from '../support/server/coaching.ts';
import { MEAL_JPEG } from '../support/server/test-client.ts';
import { UNSHARED_TEXT, type Scenario, type ViewerName } from './scenario.ts';

type StatusCodes = Record<ViewerName, number>;

export interface RouteExpectation {
  /** The method and the registered path, such as "GET /v1/entries/:id". */
  route: string;
  buildRequest: (scenario: Scenario, viewerName: ViewerName) => object;
  statusCodes: StatusCodes;
}

function allowOnly(allowedStatusCodes: Partial<StatusCodes>): StatusCodes {
  const refusals = { owner: 404, otherUser: 404, linkedCoach: 404, otherCoach: 404, revokedCoach: 404 };
  return { anonymous: 401, ...refusals, ...allowedStatusCodes };
}

/** For a route that acts on the caller's own account. */
function allowByRole(journaler: number, coach = journaler): StatusCodes {
  return allowOnly({
    owner: journaler,
    otherUser: journaler,
    linkedCoach: coach,
    otherCoach: coach,
    revokedCoach: coach,
  });
}

/** For a route whose answer does not depend on the session. */
function allowAnyone(statusCode: number): StatusCodes {
  return { ...allowByRole(statusCode), anonymous: statusCode };
}

/** Each input also has the owner's `userId`, which a route must ignore unless its path declares it. */
function expectEndpoint(
  name: EndpointName,
  statusCodes: StatusCodes,
  buildInput: (scenario: Scenario, viewerName: ViewerName) => object = () => ({}),
): RouteExpectation {
  const endpoint = endpoints[name];
  return {
    route: `${endpoint.method} ${endpoint.path}`,
    buildRequest: (scenario, viewerName) =>
      buildRequest(endpoint, { userId: scenario.ownerId, ...buildInput(scenario, viewerName) }),
    statusCodes,
  };
}

function expectRoute(
  route: string,
  statusCodes: StatusCodes,
  buildOptions: (scenario: Scenario) => object = () => ({}),
): RouteExpectation {
  const [method, url] = route.split(' ');
  return { route, buildRequest: (scenario) => ({ method, url, ...buildOptions(scenario) }), statusCodes };
}

/** The revoked coach names the link that it once had; everyone else names the active one. */
function selectLink({ linkId, revokedLinkId }: Scenario, viewerName: ViewerName) {
  return { linkId: viewerName === 'revokedCoach' ? revokedLinkId : linkId };
}

function selectReaction(scenario: Scenario, viewerName: ViewerName) {
  return { ...selectLink(scenario, viewerName), entryId: scenario.meal.id };
}

const PUBLIC_ROUTES = [
  expectRoute('GET /health', allowAnyone(200)),
  expectRoute('GET /privacy', allowAnyone(200)),
  expectRoute('GET /terms', allowAnyone(200)),
  expectRoute('GET /sign-in', allowAnyone(200)),
  expectRoute('GET /delete-account', allowAnyone(200)),
  expectEndpoint('previewInvite', allowAnyone(200), ({ invite }) => ({ code: invite.code })),
  // These take a credential in the request, which no session can replace.
  expectRoute('POST /delete-account', allowAnyone(400)),
  expectRoute('POST /delete-account/confirmation', allowAnyone(400)),
  expectRoute('POST /v1/store-notifications/app-store', allowAnyone(400)),
  expectRoute('POST /v1/store-notifications/google-play', allowAnyone(400)),
  expectRoute('GET /v1/photos/:id/:variant', allowAnyone(404), ({ meal }) => ({
    url: `/v1/photos/${meal.id}/full`,
  })),
  expectEndpoint('createAccount', allowAnyone(400)),
  expectEndpoint('createSession', allowAnyone(400)),
  expectEndpoint('requestSignInMail', allowAnyone(400)),
  expectEndpoint('createMailSession', allowAnyone(400)),
];

const SHARED_JOURNAL = allowOnly({ owner: 200, linkedCoach: 200 });

const JOURNAL_ROUTES = [
  expectEndpoint('getJournal', SHARED_JOURNAL, () => TEST_WEEK),
  expectEndpoint('getCoachFeedback', SHARED_JOURNAL, () => TEST_WEEK),
  expectEndpoint('getPatterns', SHARED_JOURNAL),
  expectEndpoint('listChallenges', SHARED_JOURNAL),
  expectEndpoint('getEntry', allowOnly({ owner: 200 }), ({ meal }) => ({ id: meal.id })),
  expectEndpoint('updateEntry', allowOnly({ owner: 200 }), ({ meal }) => ({ id: meal.id, note: 'Edited' })),
  expectEndpoint('requestRecognition', allowOnly({ owner: 200 }), ({ meal }) => ({ id: meal.id })),
  expectRoute('PUT /v1/entries/:id/photo', allowOnly({ owner: 200 }), ({ meal }) => ({
    url: `/v1/entries/${meal.id}/photo`,
    headers: { 'content-type': 'image/jpeg' },
    body: MEAL_JPEG,
  })),
  expectEndpoint('stopChallenge', allowOnly({ owner: 200 }), ({ challenge }) => ({
    id: challenge.id,
    endedOn: '2027-01-14',
  })),
  expectEndpoint('reportAiCoachReply', allowOnly({ owner: 204 }), ({ aiMessage }) => ({
    id: aiMessage.id,
    reason: 'other',
  })),
  expectEndpoint('dismissNextStep', allowOnly({ owner: 204 }), ({ aiMessage }) => ({ id: aiMessage.id })),
];

const COACHING_ROUTES = [
  expectEndpoint('listClients', allowByRole(403, 200)),
  expectEndpoint('listInvites', allowByRole(403, 200)),
  expectEndpoint('createInvite', allowByRole(403, 200)),
  expectEndpoint('listCoachLinks', allowByRole(200)),
  expectEndpoint('createCoachLink', allowByRole(409, 403), ({ invite }) => ({
    code: invite.code,
    sharingScope: 'all_history',
  })),
  expectEndpoint('cancelInvite', allowOnly({ linkedCoach: 204 }), ({ invite }) => ({ inviteId: invite.id })),
  expectEndpoint('getThread', allowOnly({ owner: 200, linkedCoach: 200 }), selectLink),
  expectEndpoint('createCoachMessage', allowOnly({ owner: 200, linkedCoach: 200 }), (scenario, viewerName) =>
    buildNewMessage(selectLink(scenario, viewerName).linkId),
  ),
  expectEndpoint('markThreadRead', allowOnly({ owner: 204, linkedCoach: 204 }), (scenario, viewerName) => ({
    ...selectLink(scenario, viewerName),
    lastMessageId: scenario.message.id,
  })),
  expectEndpoint('getUnreadMessageCount', allowByRole(200)),
  expectEndpoint('getClientReview', allowOnly({ linkedCoach: 200 }), selectLink),
  expectEndpoint('markClientReviewed', allowOnly({ linkedCoach: 204 }), (scenario, viewerName) => ({
    ...selectLink(scenario, viewerName),
    snapshotAt: '2027-01-14T20:00:00Z',
  })),
  expectEndpoint('addReaction', allowOnly({ linkedCoach: 204 }), selectReaction),
  expectEndpoint('removeReaction', allowOnly({ linkedCoach: 204 }), selectReaction),
  expectEndpoint('registerPushToken', allowByRole(204), () => ({ token: 'ExponentPushToken[device]' })),
];

const OWN_ACCOUNT_ROUTES = [
  expectEndpoint('getProfile', allowByRole(200)),
  expectEndpoint('updateProfile', allowByRole(200), () => ({ showMacros: true })),
  expectEndpoint('getPasswordStatus', allowByRole(200)),
  expectEndpoint('changePassword', allowByRole(204), () => ({ newPassword: 'a new password' })),
  expectEndpoint('requestConfirmationMail', allowByRole(204)),
  expectEndpoint('confirmEmail', allowByRole(400)),
  expectEndpoint('changeEmail', allowByRole(400)),
  expectEndpoint('getEntitlement', allowByRole(200)),
  expectEndpoint('verifyPurchase', allowByRole(400)),
  expectEndpoint('getFlags', allowByRole(200)),
  expectRoute('GET /v1/export', allowByRole(200), ({ ownerId }) => ({ query: { userId: ownerId } })),
  expectRoute('GET /v1/export.zip', allowByRole(200)),
  expectEndpoint('createEntry', allowByRole(200), () => buildNewEntry('water')),
  expectEndpoint('searchEntries', allowByRole(200), () => ({ text: UNSHARED_TEXT })),
  expectEndpoint('getCalendarMonth', allowByRole(200), () => ({ date: '2027-01-14' })),
  expectEndpoint('listRepeatableMeals', allowByRole(200)),
  expectEndpoint('startChallenge', allowByRole(200), () => ({
    id: randomUUID(),
    template: 'more_veg',
    title: 'Challenge',
    startedOn: '2027-01-14',
  })),
  expectEndpoint('importGlucoseReadings', allowByRole(200), () => ({
    readings: [
      { externalId: 'reading', measuredAt: '2027-01-14T12:00:00Z', utcOffsetMinutes: 0, glucoseMgDl: 100 },
    ],
  })),
  expectEndpoint('getGlucoseSummary', allowByRole(200)),
  expectEndpoint('deleteGlucoseReadings', allowByRole(204)),
  expectEndpoint('getStrapIntegration', allowByRole(200)),
  expectEndpoint('createStrapAuthorization', allowByRole(200)),
  expectEndpoint('connectStrap', allowByRole(400)),
  expectEndpoint('requestStrapSync', allowByRole(200)),
  expectEndpoint('disconnectStrap', allowByRole(200), () => ({ shouldRemoveEntries: true })),
  expectEndpoint('getAllowance', allowByRole(200, 403)),
  expectEndpoint('listAiCoachMessages', allowByRole(200, 403)),
  expectEndpoint('createAiCoachMessage', allowByRole(200, 403), () => ({
    id: randomUUID(),
    body: 'How was my week?',
  })),
  expectEndpoint('deleteFailedAiCoachMessage', allowByRole(204), ({ aiMessage }) => ({ id: aiMessage.id })),
];

// Each of these removes something that an earlier request needs.
const DESTRUCTIVE_ROUTES = [
  expectEndpoint('deleteEntry', allowOnly({ owner: 204 }), ({ meal }) => ({ id: meal.id })),
  expectEndpoint('endCoachLink', allowOnly({ owner: 204, linkedCoach: 204 }), selectLink),
  expectEndpoint('deleteSession', allowByRole(204)),
  expectEndpoint('deleteAccount', allowByRole(204)),
];

/** In the order in which one viewer can send them all. */
export const ROUTE_EXPECTATIONS = [
  ...PUBLIC_ROUTES,
  ...JOURNAL_ROUTES,
  ...COACHING_ROUTES,
  ...OWN_ACCOUNT_ROUTES,
  ...DESTRUCTIVE_ROUTES,
];
