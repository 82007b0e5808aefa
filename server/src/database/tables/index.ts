import type {AccountTables} from './accounts';
import type {AgreementTables} from './agreements';
import type {CashDrawerTables} from './cashDrawer';
import type {CatalogueTables} from './catalogue';
import type {CustomerTables} from './customers';
import type {InfrastructureTables} from './infrastructure';
import type {InvitationTables} from './invitations';
import type {LedgerTables} from './ledger';
import type {OrderTables} from './orders';
import type {PromotionTables} from './promotions';
import type {ReservationTables} from './reservations';
import type {StorefrontTables} from './storefront';
import type {TerminalTables} from './terminal';
import type {TransferTables} from './transfers';

export type Tables = AccountTables &
  CatalogueTables &
  CustomerTables &
  LedgerTables &
  OrderTables &
  PromotionTables &
  ReservationTables &
  TerminalTables &
  AgreementTables &
  InvitationTables &
  CashDrawerTables &
  StorefrontTables &
  TransferTables &
  InfrastructureTables;
