import {createTablesMigration, ID} from './ddl';

/** Clustered by business date, so an export reads one contiguous range. */
const JOURNAL_COLUMNS = `
  id ${ID} NOT NULL,
  business_id ${ID} NOT NULL,
  business_date DATE NOT NULL,
  location_id ${ID} NOT NULL,
  order_id ${ID} NOT NULL,
  user_id ${ID},
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (business_id, business_date, id)`;

export const ledgerMigration = createTablesMigration({
  ledger_entries: `
    ${JOURNAL_COLUMNS},
    kind VARCHAR(30) CHARACTER SET ascii NOT NULL,
    channel ENUM('in_store', 'online') NOT NULL,
    discount_id ${ID},
    coupon_id ${ID},
    affiliate_id ${ID},
    order_count TINYINT NOT NULL,
    net_sales BIGINT NOT NULL,
    tax BIGINT NOT NULL,
    commission BIGINT NOT NULL,
    discount_total BIGINT NOT NULL,
    automatic_discount_amount BIGINT NOT NULL,
    coupon_discount_amount BIGINT NOT NULL,
    manual_discount_amount BIGINT NOT NULL,
    waived_amount BIGINT NOT NULL,
    KEY by_affiliate (affiliate_id, business_id, business_date, id)`,

  tender_entries: `
    ${JOURNAL_COLUMNS},
    tender_id ${ID} NOT NULL,
    type VARCHAR(20) CHARACTER SET ascii NOT NULL,
    processor VARCHAR(20) CHARACTER SET ascii NOT NULL,
    amount BIGINT NOT NULL,
    tip_amount BIGINT NOT NULL,
    provider_ref VARCHAR(200),
    cash_count_id ${ID},
    KEY by_cash_count (location_id, processor, cash_count_id, amount)`,

  report_totals: `
    business_id ${ID} NOT NULL,
    dimension ENUM('channel', 'tax_rate', 'discount', 'coupon', 'affiliate',
      'user', 'processor', 'deposit', 'item') NOT NULL,
    period ENUM('day', 'month') NOT NULL,
    location_id ${ID} NOT NULL,
    start_date DATE NOT NULL,
    group_key ${ID} NOT NULL,
    order_count BIGINT NOT NULL,
    net_sales BIGINT NOT NULL,
    tax BIGINT NOT NULL,
    commission BIGINT NOT NULL,
    discount_total BIGINT NOT NULL,
    discount_amount BIGINT NOT NULL,
    waived_amount BIGINT NOT NULL,
    written_off_amount BIGINT NOT NULL,
    received_amount BIGINT NOT NULL,
    refunded_amount BIGINT NOT NULL,
    tip_amount BIGINT NOT NULL,
    rented_unit_count BIGINT NOT NULL,
    rented_minutes BIGINT NOT NULL,
    PRIMARY KEY (business_id, dimension, period, location_id, start_date, group_key)`,
});
