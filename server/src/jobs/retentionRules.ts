import {type Expression, sql} from 'kysely';

import type {Tables} from '../database/tables';
import {MAIL_JOB_TYPE} from '../mail/mailQueue';

export interface RetentionRule {
  table: keyof Tables;
  primaryKey: string[];
  retentionDays: number;
  /** Matches the rows to delete. `cutoff` is `retentionDays` before now. */
  buildCondition(cutoff: Date): Expression<unknown>;
}

/** Shared by drafts and idempotency keys, so that no key refers to a deleted draft. */
const REQUEST_RETENTION_DAYS = 30;

/** Applied in order, across all businesses. */
export const RETENTION_RULES: RetentionRule[] = [
  {
    table: 'sessions',
    primaryKey: ['id'],
    retentionDays: 0,
    buildCondition: cutoff => sql`expires_at < ${cutoff}`,
  },
  {
    table: 'passwordResets',
    primaryKey: ['userId'],
    retentionDays: 0,
    buildCondition: cutoff => sql`expires_at < ${cutoff}`,
  },
  {
    table: 'invitations',
    primaryKey: ['id'],
    // An expired invitation stays listed, so that an Admin can resend it.
    retentionDays: 30,
    buildCondition: cutoff => sql`expires_at < ${cutoff}`,
  },
  {
    table: 'idempotencyKeys',
    primaryKey: ['businessId', 'idempotencyKey'],
    retentionDays: REQUEST_RETENTION_DAYS,
    buildCondition: cutoff => sql`created_at < ${cutoff}`,
  },
  {
    table: 'orderEvents',
    primaryKey: ['locationId', 'sequence'],
    retentionDays: 7,
    buildCondition: cutoff => sql`created_at < ${cutoff}`,
  },
  {
    table: 'jobs',
    primaryKey: ['id'],
    retentionDays: 3,
    // Every other type settles money, and ends only when its outcome is certain.
    buildCondition: cutoff =>
      sql`type = ${MAIL_JOB_TYPE} and created_at < ${cutoff}`,
  },
  {
    table: 'reservations',
    primaryKey: ['locationId', 'itemId', 'id'],
    retentionDays: 2,
    // A unit that is out blocks stock however overdue it is.
    buildCondition: cutoff =>
      sql`state <> 'out' and end_at + interval buffer_minutes minute < ${cutoff}`,
  },
  {
    table: 'orders',
    primaryKey: ['id'],
    retentionDays: REQUEST_RETENTION_DAYS,
    // The subquery on locations lets the index by_list_group replace a scan of all orders.
    buildCondition: cutoff => sql`
      location_id in (select id from locations)
      and list_group = 'unlisted'
      and updated_at < ${cutoff}
      and not exists (select 1 from tenders where order_id = orders.id)
      and not exists (select 1 from agreements where order_id = orders.id)`,
  },
];
