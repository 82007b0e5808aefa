import type {AccountTables} from './accounts';
import type {CatalogueTables} from './catalogue';
import type {CustomerTables} from './customers';
import type {InfrastructureTables} from './infrastructure';
import type {LedgerTables} from './ledger';
import type {OrderTables} from './orders';
import type {PromotionTables} from './promotions';
import type {ReservationTables} from './reservations';

export type Tables = AccountTables &
  CatalogueTables &
  CustomerTables &
  LedgerTables &
  OrderTables &
  PromotionTables &
  ReservationTables &
  InfrastructureTables;
