export interface StorefrontTables {}
