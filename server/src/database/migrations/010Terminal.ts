import {createTablesMigration, ID, SHA_256} from './ddl';

export const terminalMigration = createTablesMigration({
  terminal_accounts: `
    id ${ID} PRIMARY KEY,
    business_id ${ID} NOT NULL,
    revision BIGINT NOT NULL,
    merchant_account_id VARCHAR(200) COLLATE utf8mb4_bin NOT NULL,
    endpoint_hash ${SHA_256} NOT NULL,
    encrypted_endpoint_url TEXT NOT NULL,
    encrypted_api_key TEXT NOT NULL,
    encrypted_hmac_key TEXT,
    UNIQUE KEY by_identity (business_id, merchant_account_id, endpoint_hash)`,

  terminal_operations: `
    tender_id ${ID} PRIMARY KEY,
    business_id ${ID} NOT NULL,
    order_id ${ID} NOT NULL,
    account_id ${ID} NOT NULL,
    reader_id VARCHAR(64) NOT NULL,
    service_id VARCHAR(10),
    sent_at DATETIME(3),
    is_abort_requested BOOLEAN NOT NULL,
    acquirer_ref VARCHAR(200) COLLATE utf8mb4_bin,
    KEY by_acquirer_ref (business_id, acquirer_ref)`,

  reader_locks: `
    business_id ${ID} NOT NULL,
    reader_id VARCHAR(64) NOT NULL,
    payment_order_id ${ID},
    payment_order_number VARCHAR(20),
    refund_tender_id ${ID},
    PRIMARY KEY (business_id, reader_id)`,
});
