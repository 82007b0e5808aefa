import {ApiError} from '../api/errors';
import type {User} from '../api/users';

export function isAdmin(user: Pick<User, 'role'>): boolean {
  return user.role === 'admin';
}

export function canAccessLocation(
  user: Pick<User, 'role' | 'locationIds'>,
  locationId: string,
): boolean {
  return isAdmin(user) || user.locationIds.includes(locationId);
}

export function canGiveDiscount(
  user: Pick<User, 'role' | 'canDiscount'>,
): boolean {
  return isAdmin(user) || user.canDiscount;
}

export function canGiveRefund(user: Pick<User, 'role' | 'canRefund'>): boolean {
  return isAdmin(user) || user.canRefund;
}

export function assertAdmin(user: User): void {
  if (!isAdmin(user)) {
    throw new ApiError('forbidden', 'Only an Admin can do this.');
  }
}

export function assertLocationAccess(user: User, locationId: string): void {
  if (!canAccessLocation(user, locationId)) {
    throw new ApiError(
      'location_forbidden',
      'You do not work at this location.',
    );
  }
}

export function assertCanGiveDiscount(user: User): void {
  if (!canGiveDiscount(user)) {
    throw new ApiError(
      'forbidden',
      'You are not allowed to give discounts. Ask an Admin.',
    );
  }
}

export function assertCanGiveRefund(user: User): void {
  if (!canGiveRefund(user)) {
    throw new ApiError(
      'forbidden',
      'You are not allowed to cancel or refund. Ask an Admin.',
    );
  }
}
