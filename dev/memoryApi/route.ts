import {assertLocationAccess} from '@dueback/domain/access/permissions';
import {requireFound} from '@dueback/domain/api/errors';
import type {Location} from '@dueback/domain/api/locations';
import type {Page, PageQuery} from '@dueback/domain/api/pagination';
import type {User} from '@dueback/domain/api/users';
import type {Request, Response} from 'express';

import type {MemoryStore} from './store';

export interface RequestContext {
  store: MemoryStore;
  user: User;
  now: Date;
  /** The path's `:id` parameter. */
  id: string;
  request: Request;
  response: Response;
}

/** Handlers of authenticated requests, by path. Each returns a JSON value, or writes to `response` itself. */
export type RouteHandlers = Record<
  string,
  (context: RequestContext) => unknown
>;

export function requireById<Resource extends {id: string}>(
  resources: Resource[],
  id: string,
  resourceName: string,
): Resource {
  return requireFound(
    resources.find(resource => resource.id === id),
    resourceName,
  );
}

export function requireLocation(
  {store, user}: RequestContext,
  locationId: string,
): Location {
  const location = requireById(store.locations, locationId, 'Location');
  assertLocationAccess(user, locationId);
  return location;
}

/** The cursor is the index of the page's first element. */
export function slicePage<Resource>(
  resources: Resource[],
  {cursor, limit}: PageQuery,
): Page<Resource> {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + limit;
  return {
    data: resources.slice(startIndex, endIndex),
    nextCursor: endIndex < resources.length ? String(endIndex) : null,
  };
}

export function compareNames(
  left: {name: string},
  right: {name: string},
): number {
  return left.name.localeCompare(right.name, 'en');
}
