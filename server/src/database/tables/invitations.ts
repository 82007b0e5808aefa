export interface InvitationTables {}
