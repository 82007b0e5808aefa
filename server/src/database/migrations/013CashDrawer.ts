import {createTablesMigration} from './ddl';

export const cashDrawerMigration = createTablesMigration({});
