import {createTablesMigration} from './ddl';

export const terminalMigration = createTablesMigration({});
