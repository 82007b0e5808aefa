import {z} from 'zod';

import {
  normalizeOneTimeCode,
  ONE_TIME_CODE_LENGTH,
} from '../access/oneTimeCode';
import {MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH} from '../limits';
import {type Business, currencySchema} from './businesses';
import {createTextSchema, emailSchema, nameSchema} from './fields';
import type {User} from './users';

const MAX_TOKEN_LENGTH = 500;

const passwordTextSchema = z
  .string()
  .normalize('NFKC')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

const currentPasswordSchema = passwordTextSchema.min(1, 'Enter your password');

const newPasswordSchema = passwordTextSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

export const loginSchema = z.strictObject({
  email: emailSchema,
  password: currentPasswordSchema,
});

/** The body of `POST /auth/refresh` and `POST /auth/logout`. */
export const refreshTokenSchema = z.strictObject({
  refreshToken: z.string().min(1).max(MAX_TOKEN_LENGTH),
});

export const createBusinessSchema = z.strictObject({
  setupCode: createTextSchema(MAX_TOKEN_LENGTH).min(1, 'Enter the setup code'),
  name: nameSchema,
  currency: currencySchema,
  admin: z.strictObject({
    email: emailSchema,
    password: newPasswordSchema,
    displayName: nameSchema,
  }),
});

const oneTimeCodeSchema = z
  .string()
  .overwrite(normalizeOneTimeCode)
  .length(
    ONE_TIME_CODE_LENGTH,
    `Enter the ${ONE_TIME_CODE_LENGTH}-character code from the e-mail`,
  );

export const forgotPasswordSchema = z.strictObject({email: emailSchema});

export const resetPasswordSchema = z.strictObject({
  email: emailSchema,
  code: oneTimeCodeSchema,
  password: newPasswordSchema,
});

export const acceptInvitationSchema = resetPasswordSchema.extend({
  displayName: nameSchema,
});

export const changePasswordSchema = z.strictObject({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export type ForgotPasswordInput = z.output<typeof forgotPasswordSchema>;
export type ResetPasswordInput = z.output<typeof resetPasswordSchema>;
export type AcceptInvitationInput = z.output<typeof acceptInvitationSchema>;
export type ChangePasswordInput = z.output<typeof changePasswordSchema>;
export type LoginInput = z.output<typeof loginSchema>;
export type CreateBusinessInput = z.output<typeof createBusinessSchema>;

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

/** The response of `GET /me`. */
export interface Profile {
  user: User;
  business: Business;
}

export type LoginResult = TokenPair & Profile;
