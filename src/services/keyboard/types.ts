export type KeyboardServices = Record<string, never>;
