import {setTimeout as sleep} from 'node:timers/promises';

import {ApiClient} from '../../dev/apiClient';
import {createEmailAddress, PASSWORD} from './storeFixture';

const MAIL_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 25;

/** Resolves to the one-time code in the message to `email` at `messageIndex`, oldest first. */
export async function waitForMailedCode(server, email, messageIndex = 0) {
  const deadlineMs = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const message = server.inbox.messages.filter(({recipients}) =>
      recipients.includes(email),
    )[messageIndex];
    if (message) {
      return /^\w{4}-\w{4}-\w{4}$/m.exec(message.text)[0];
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Message ${messageIndex} to ${email} did not arrive within ${MAIL_TIMEOUT_MS} ms`,
  );
}

/** Returns the body that invites a staff member to the store's location. */
export function buildInvitation(store, fields = {}) {
  return {
    email: createEmailAddress(),
    role: 'staff',
    locationIds: [store.location.id],
    canDiscount: false,
    ...fields,
  };
}

/** Invites a user and accepts the e-mailed code with `PASSWORD`. */
export async function inviteStaff(
  server,
  store,
  {displayName = 'Sam Staff', ...fields} = {},
) {
  const {email} = await store.api.post(
    '/invitations',
    buildInvitation(store, fields),
  );
  const {user, accessToken} = await new ApiClient(server.apiUrl).post(
    '/invitations/accept',
    {
      email,
      code: await waitForMailedCode(server, email),
      displayName,
      password: PASSWORD,
    },
  );
  return {email, user, api: new ApiClient(server.apiUrl, accessToken)};
}
