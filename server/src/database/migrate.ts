import {type Migration, Migrator} from 'kysely';

import type {Database} from './connection';
import {accountsMigration} from './migrations/001Accounts';
import {infrastructureMigration} from './migrations/002Infrastructure';
import {catalogueMigration} from './migrations/003Catalogue';
import {customersMigration} from './migrations/004Customers';
import {promotionsMigration} from './migrations/005Promotions';
import {ordersMigration} from './migrations/006Orders';
import {paymentsMigration} from './migrations/007Payments';
import {ledgerMigration} from './migrations/008Ledger';
import {reservationsMigration} from './migrations/009Reservations';
import {terminalMigration} from './migrations/010Terminal';
import {agreementsMigration} from './migrations/011Agreements';
import {invitationsMigration} from './migrations/012Invitations';
import {cashDrawerMigration} from './migrations/013CashDrawer';
import {storefrontMigration} from './migrations/014Storefront';
import {transfersMigration} from './migrations/015Transfers';

/** Applied in key order. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001_accounts': accountsMigration,
  '002_infrastructure': infrastructureMigration,
  '003_catalogue': catalogueMigration,
  '004_customers': customersMigration,
  '005_promotions': promotionsMigration,
  '006_orders': ordersMigration,
  '007_payments': paymentsMigration,
  '008_ledger': ledgerMigration,
  '009_reservations': reservationsMigration,
  '010_terminal': terminalMigration,
  '011_agreements': agreementsMigration,
  '012_invitations': invitationsMigration,
  '013_cash_drawer': cashDrawerMigration,
  '014_storefront': storefrontMigration,
  '015_transfers': transfersMigration,
};

/** Applies the pending migrations under a lock, so several instances can start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: {getMigrations: async () => MIGRATIONS},
  });
  const {error} = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
