export interface AgreementTables {
  /** Each wording of the terms is stored once, however many orders were signed under it. */
  agreementTerms: {
    businessId: string;
    termsHash: string;
    terms: string;
  };
  agreements: {
    businessId: string;
    orderId: string;
    orderVersion: number;
    /** The order's customer at `signedAt`. */
    customerId: string | null;
    termsHash: string;
    summaryJson: string;
    signerJson: string | null;
    signedAt: Date;
  };
}
