import {createTablesMigration, ID, SHA_256} from './ddl';

export const invitationsMigration = createTablesMigration({
  invitations: `
    id ${ID} PRIMARY KEY,
    business_id ${ID} NOT NULL,
    email VARCHAR(254) NOT NULL,
    access_json MEDIUMTEXT NOT NULL,
    code_hash ${SHA_256} NOT NULL,
    expires_at DATETIME(3) NOT NULL,
    UNIQUE KEY by_email (business_id, email),
    KEY by_code (code_hash),
    FOREIGN KEY (business_id) REFERENCES businesses (id)`,

  password_resets: `
    user_id ${ID} PRIMARY KEY,
    business_id ${ID} NOT NULL,
    code_hash ${SHA_256} NOT NULL,
    expires_at DATETIME(3) NOT NULL,
    FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE`,
});
