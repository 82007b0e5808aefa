import {SETUP_CODE} from '../../../dev/serverEnvironment';
import {PASSWORD} from '../../../test/api/storeFixture';

const REFRESH_BODY = {refreshToken: '$store.login.refreshToken'};
const USER_ACCESS = {
  role: 'staff',
  locationIds: ['$location.id'],
  canDiscount: true,
  canRefund: true,
};
const LOCATION_BODY = {
  name: 'Pier',
  address: '1 Pier Road',
  timezone: 'Europe/Berlin',
  taxRatePct: 19,
  lateGraceMinutes: 10,
  readerId: 'reader-2',
};

export const ACCOUNT_CASES = {
  'GET /health': {access: 'public'},
  'POST /businesses': {
    access: 'public',
    body: {
      setupCode: SETUP_CODE,
      name: 'Summit Skis',
      currency: 'EUR',
      admin: {email: '$unusedEmail', password: PASSWORD, displayName: 'Ada'},
    },
  },
  'PATCH /business': {
    access: 'admin',
    body: {name: 'Summit Skis', currency: 'USD', rentalTerms: 'Be careful.'},
  },
  'GET /business/setup-progress': {access: 'admin'},
  'POST /auth/login': {
    access: 'public',
    body: {email: '$store.login.user.email', password: PASSWORD},
  },
  'POST /auth/refresh': {access: 'public', body: REFRESH_BODY},
  'POST /auth/logout': {access: 'public', body: REFRESH_BODY},
  'POST /auth/forgot-password': {
    access: 'public',
    body: {email: '$store.login.user.email'},
  },
  'POST /auth/reset-password': {
    access: 'public',
    body: {
      email: '$passwordReset.email',
      code: '$passwordReset.code',
      password: PASSWORD,
    },
  },
  'POST /auth/change-password': {
    access: 'staff',
    body: {currentPassword: PASSWORD, newPassword: 'another password'},
  },
  'GET /me': {access: 'staff'},
  'GET /users': {access: 'admin'},
  'PATCH /users/:id': {
    access: 'admin',
    params: {id: '$staff.user.id'},
    body: {displayName: 'Sam', ...USER_ACCESS},
  },
  'GET /invitations': {access: 'admin'},
  'POST /invitations': {
    access: 'admin',
    body: {email: '$unusedEmail', ...USER_ACCESS},
  },
  'POST /invitations/accept': {
    access: 'public',
    body: {
      email: '$invitation.email',
      code: '$invitation.code',
      password: PASSWORD,
      displayName: 'Sam',
    },
  },
  'POST /invitations/:id/resend': {
    access: 'admin',
    params: {id: '$invitation.id'},
  },
  'DELETE /invitations/:id': {access: 'admin', params: {id: '$invitation.id'}},
  'GET /locations': {access: 'staff'},
  'POST /locations': {access: 'admin', body: LOCATION_BODY},
  'PATCH /locations/:id': {
    access: 'admin',
    params: {id: '$location.id'},
    body: LOCATION_BODY,
  },
  'DELETE /locations/:id': {access: 'admin', params: {id: '$location.id'}},
};
