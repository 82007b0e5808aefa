import {createTablesMigration, ID, SHA_256} from './ddl';

export const infrastructureMigration = createTablesMigration({
  counters: `
    business_id ${ID} NOT NULL,
    name VARCHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    value BIGINT NOT NULL,
    PRIMARY KEY (business_id, name)`,

  idempotency_keys: `
    business_id ${ID} NOT NULL,
    idempotency_key VARCHAR(200) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    request_hash ${SHA_256} NOT NULL,
    resource_id ${ID} NOT NULL,
    created_at DATETIME(3) NOT NULL,
    PRIMARY KEY (business_id, idempotency_key),
    KEY by_age (created_at)`,

  jobs: `
    id ${ID} PRIMARY KEY,
    business_id ${ID} NOT NULL,
    type VARCHAR(40) NOT NULL,
    payload_json MEDIUMTEXT NOT NULL,
    attempt_count INT NOT NULL,
    run_at DATETIME(3) NOT NULL,
    created_at DATETIME(3) NOT NULL,
    KEY by_due_time (run_at)`,

  // The layout that rate-limiter-flexible's MySQL store expects.
  attempt_limits: `
    \`key\` VARCHAR(255) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
    points INT NOT NULL DEFAULT 0,
    expire BIGINT UNSIGNED`,
});
