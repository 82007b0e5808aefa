import {createTablesMigration} from './ddl';

export const agreementsMigration = createTablesMigration({});
