export interface TerminalTables {}
