export interface PurchaseService {}
