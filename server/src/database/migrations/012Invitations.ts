import {createTablesMigration} from './ddl';

export const invitationsMigration = createTablesMigration({});
