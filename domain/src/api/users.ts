import {z} from 'zod';

import {createInputError} from './errors';
import {emailSchema, idSchema, nameSchema} from './fields';

const ROLES = ['admin', 'staff'] as const;
export type Role = (typeof ROLES)[number];

export interface User {
  id: string;
  businessId: string;
  email: string;
  displayName: string;
  role: Role;
  /** The locations assigned to staff. An Admin may work at every location. */
  locationIds: string[];
  canDiscount: boolean;
  canRefund: boolean;
  active: boolean;
}

export type UserAccess = Pick<
  User,
  'role' | 'locationIds' | 'canDiscount' | 'canRefund'
>;

export interface Invitation extends UserAccess {
  id: string;
  email: string;
  expiresAt: string;
}

const accessFields = {
  role: z.enum(ROLES, 'Choose a role'),
  locationIds: z.array(idSchema).overwrite(ids => [...new Set(ids)]),
  canDiscount: z.boolean(),
  canRefund: z.boolean(),
};

const MISSING_LOCATION_ISSUE = {
  path: ['locationIds'],
  message: 'Choose at least one location',
};

function hasRequiredLocation({
  role,
  locationIds,
}: Partial<UserAccess>): boolean {
  return role !== 'staff' || locationIds?.length !== 0;
}

/** For a user with an update applied: the update alone may lack the role or the locations. */
export function assertRequiredLocation(user: UserAccess): void {
  if (!hasRequiredLocation(user)) {
    throw createInputError('locationIds', MISSING_LOCATION_ISSUE.message);
  }
}

export const createInvitationSchema = z
  .strictObject({
    email: emailSchema,
    ...accessFields,
    canRefund: accessFields.canRefund.default(true),
  })
  .refine(hasRequiredLocation, MISSING_LOCATION_ISSUE);

export const updateUserSchema = z
  .strictObject({displayName: nameSchema, ...accessFields, active: z.boolean()})
  .partial()
  .refine(hasRequiredLocation, MISSING_LOCATION_ISSUE);

export type CreateInvitationInput = z.output<typeof createInvitationSchema>;
export type UpdateUserInput = z.output<typeof updateUserSchema>;
