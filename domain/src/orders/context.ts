import type {MerchantAccountType} from '../api/businesses';
import type {Location} from '../api/locations';
import type {User} from '../api/users';

/** What an order rule needs besides the order and its input. */
export interface OrderContext {
  now: Date;
  /** Null when the storefront or the reader acts. */
  user: User | null;
  location: Location;
  currency: string;
  merchantAccountType: MerchantAccountType | null;
  hasRentalTerms: boolean;
  createId(): string;
}

export interface StaffOrderContext extends OrderContext {
  user: User;
}
