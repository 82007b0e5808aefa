export interface InfrastructureTables {
  counters: {businessId: string; name: string; value: number};
  idempotencyKeys: {
    businessId: string;
    idempotencyKey: string;
    requestHash: string;
    resourceId: string;
    createdAt: Date;
  };
  jobs: {
    id: string;
    businessId: string;
    type: string;
    payloadJson: string;
    /** Incremented by each claim, so it also identifies the lease. */
    attemptCount: number;
    /** When the job is due; while it runs, when its lease expires. */
    runAt: Date;
    createdAt: Date;
  };
}
