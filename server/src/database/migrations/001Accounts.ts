import {createTablesMigration, ID} from './ddl';

export const accountsMigration = createTablesMigration({
  businesses: `
    id ${ID} PRIMARY KEY,
    name VARCHAR(200) NOT NULL,
    currency CHAR(3) NOT NULL,
    merchant_account_type VARCHAR(20),
    merchant_account_id VARCHAR(200),
    merchant_credentials_ciphertext TEXT,
    rental_terms MEDIUMTEXT,
    created_at DATETIME(3) NOT NULL`,

  locations: `
    id ${ID} PRIMARY KEY,
    business_id ${ID} NOT NULL,
    name VARCHAR(200) NOT NULL,
    address VARCHAR(500),
    timezone VARCHAR(64) NOT NULL,
    tax_rate_pct DECIMAL(7, 4) NOT NULL,
    prices_include_tax BOOLEAN NOT NULL,
    cash_allowed BOOLEAN NOT NULL,
    late_grace_minutes INT NOT NULL,
    reader_id VARCHAR(64),
    active BOOLEAN NOT NULL,
    KEY by_name (business_id, name),
    FOREIGN KEY (business_id) REFERENCES businesses (id)`,

  users: `
    id ${ID} PRIMARY KEY,
    business_id ${ID} NOT NULL,
    email VARCHAR(254) NOT NULL UNIQUE,
    password_hash VARCHAR(255) NOT NULL,
    display_name VARCHAR(200) NOT NULL,
    role VARCHAR(10) NOT NULL,
    can_discount BOOLEAN NOT NULL,
    can_refund BOOLEAN NOT NULL,
    active BOOLEAN NOT NULL,
    KEY by_name (business_id, display_name),
    FOREIGN KEY (business_id) REFERENCES businesses (id)`,

  user_locations: `
    business_id ${ID} NOT NULL,
    user_id ${ID} NOT NULL,
    location_id ${ID} NOT NULL,
    PRIMARY KEY (user_id, location_id),
    FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE,
    FOREIGN KEY (location_id) REFERENCES locations (id) ON DELETE CASCADE`,

  sessions: `
    id ${ID} PRIMARY KEY,
    business_id ${ID} NOT NULL,
    user_id ${ID} NOT NULL,
    token_generation INT NOT NULL,
    expires_at DATETIME(3) NOT NULL,
    KEY by_expiry (expires_at),
    FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE`,
});
