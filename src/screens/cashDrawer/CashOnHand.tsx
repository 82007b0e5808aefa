interface CashOnHandProps {
  /** True at the foot of the rail, false on the drawer's accent head. */
  isRail: boolean;
}

export function CashOnHand(_props: CashOnHandProps): null {
  return null;
}
