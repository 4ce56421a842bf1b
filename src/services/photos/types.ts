export type PhotoServices = Record<string, never>;
