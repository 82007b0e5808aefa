import {createTablesMigration, ID} from './ddl';

export const catalogueMigration = createTablesMigration({
  categories: `
    id ${ID} PRIMARY KEY,
    business_id ${ID} NOT NULL,
    name VARCHAR(200) NOT NULL,
    icon VARCHAR(40) NOT NULL,
    sort INT NOT NULL,
    UNIQUE KEY by_name (business_id, name),
    FOREIGN KEY (business_id) REFERENCES businesses (id)`,

  items: `
    id ${ID} PRIMARY KEY,
    business_id ${ID} NOT NULL,
    category_id ${ID} NOT NULL,
    name VARCHAR(200) NOT NULL,
    sku VARCHAR(64) NOT NULL,
    photo_url VARCHAR(2000),
    buffer_minutes INT NOT NULL,
    deposit_amount BIGINT NOT NULL,
    active BOOLEAN NOT NULL,
    UNIQUE KEY by_sku (business_id, sku),
    KEY by_name (business_id, name),
    KEY by_buffer (business_id, buffer_minutes, active),
    FOREIGN KEY (category_id) REFERENCES categories (id)`,

  item_photos: `
    id ${ID} PRIMARY KEY,
    business_id ${ID} NOT NULL,
    item_id ${ID} NOT NULL UNIQUE,
    content MEDIUMBLOB NOT NULL,
    FOREIGN KEY (item_id) REFERENCES items (id) ON DELETE CASCADE`,

  stock: `
    business_id ${ID} NOT NULL,
    location_id ${ID} NOT NULL,
    item_id ${ID} NOT NULL,
    units INT NOT NULL CHECK (units >= 0),
    reduced_at DATETIME(3),
    PRIMARY KEY (location_id, item_id),
    FOREIGN KEY (location_id) REFERENCES locations (id) ON DELETE CASCADE,
    FOREIGN KEY (item_id) REFERENCES items (id) ON DELETE CASCADE`,

  price_tiers: `
    id ${ID} NOT NULL,
    business_id ${ID} NOT NULL,
    item_id ${ID} NOT NULL,
    location_id ${ID},
    unit VARCHAR(10) NOT NULL,
    amount BIGINT NOT NULL CHECK (amount >= 0),
    PRIMARY KEY (item_id, id),
    FOREIGN KEY (item_id) REFERENCES items (id) ON DELETE CASCADE,
    FOREIGN KEY (location_id) REFERENCES locations (id) ON DELETE CASCADE`,
});
