import {createTablesMigration, ID} from './ddl';

export const customersMigration = createTablesMigration({
  customers: `
    id ${ID} PRIMARY KEY,
    business_id ${ID} NOT NULL,
    name VARCHAR(200) NOT NULL,
    email VARCHAR(254),
    phone VARCHAR(40),
    notes TEXT,
    erased_at DATETIME(3),
    KEY by_name (business_id, name),
    KEY by_email (business_id, email)`,

  customer_search_terms: `
    business_id ${ID} NOT NULL,
    term VARCHAR(64) COLLATE utf8mb4_bin NOT NULL,
    customer_id ${ID} NOT NULL,
    search_text VARCHAR(4000) COLLATE utf8mb4_bin NOT NULL,
    PRIMARY KEY (business_id, term, customer_id),
    KEY by_customer (customer_id, business_id, term),
    FOREIGN KEY (customer_id) REFERENCES customers (id) ON DELETE CASCADE`,
});
