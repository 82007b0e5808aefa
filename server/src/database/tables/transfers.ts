export interface TransferTables {
  transfers: {
    id: string;
    businessId: string;
    itemId: string;
    sourceLocationId: string;
    destinationLocationId: string;
    qty: number;
    createdBy: string;
    createdAt: Date;
  };
}
