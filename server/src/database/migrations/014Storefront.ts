import {createTablesMigration} from './ddl';

export const storefrontMigration = createTablesMigration({});
