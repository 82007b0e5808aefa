import {createTablesMigration, ID, SHA_256} from './ddl';

export const storefrontMigration = createTablesMigration({
  api_keys: `
    id ${ID} NOT NULL,
    business_id ${ID} NOT NULL,
    name VARCHAR(200) NOT NULL,
    key_hash ${SHA_256} NOT NULL,
    key_suffix VARCHAR(8) NOT NULL,
    created_at DATETIME(3) NOT NULL,
    last_used_at DATETIME(3),
    revoked_at DATETIME(3),
    PRIMARY KEY (business_id, id),
    UNIQUE KEY by_hash (key_hash)`,

  rejected_online_orders: `
    business_id ${ID} NOT NULL,
    request_type ENUM('order', 'payment', 'cancellation') NOT NULL,
    external_ref VARCHAR(200) COLLATE utf8mb4_bin NOT NULL,
    reason VARCHAR(500) NOT NULL,
    is_paid BOOLEAN NOT NULL,
    rejected_at DATETIME(3) NOT NULL,
    PRIMARY KEY (business_id, request_type, external_ref)`,
});
