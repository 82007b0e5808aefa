import type {Order} from '@dueback/domain/api/orders';

export interface OrderSheetProps {
  order: Order;
  /** The parent closes the sheet. */
  onSaved(savedOrder: Order): void;
  onClose(): void;
}
