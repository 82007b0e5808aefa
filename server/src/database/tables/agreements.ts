export interface AgreementTables {}
