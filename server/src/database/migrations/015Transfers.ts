import {createTablesMigration} from './ddl';

export const transfersMigration = createTablesMigration({});
