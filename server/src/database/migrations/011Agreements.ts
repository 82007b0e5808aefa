import {createTablesMigration, ID, SHA_256} from './ddl';

export const agreementsMigration = createTablesMigration({
  agreement_terms: `
    business_id ${ID} NOT NULL,
    terms_hash ${SHA_256} NOT NULL,
    terms MEDIUMTEXT NOT NULL,
    PRIMARY KEY (business_id, terms_hash)`,

  agreements: `
    business_id ${ID} NOT NULL,
    order_id ${ID} NOT NULL,
    order_version INT NOT NULL,
    customer_id ${ID},
    terms_hash ${SHA_256} NOT NULL,
    summary_json MEDIUMTEXT NOT NULL,
    signer_json MEDIUMTEXT,
    signed_at DATETIME(3) NOT NULL,
    PRIMARY KEY (order_id, order_version),
    KEY by_customer (customer_id),
    FOREIGN KEY (order_id) REFERENCES orders (id),
    FOREIGN KEY (business_id, terms_hash) REFERENCES agreement_terms (business_id, terms_hash)`,
});
