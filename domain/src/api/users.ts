export type Role = 'admin' | 'staff';

export interface User {
  id: string;
  businessId: string;
  email: string;
  displayName: string;
  role: Role;
  /** The locations assigned to staff. An Admin may work at every location. */
  locationIds: string[];
  canDiscount: boolean;
  canRefund: boolean;
  active: boolean;
}
