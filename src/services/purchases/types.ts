export type PurchaseServices = Record<string, never>;
