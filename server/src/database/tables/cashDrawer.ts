export interface CashDrawerTables {}
