/** Each key is a topic, in the English that the user sees and can search for. */
export type EntriesByTopic<Entry> = Record<string, readonly Entry[]>;

export type Quotation = {
  /** Fully vocalized, in Arabic code points. Never pass it through `normalizeUrdu`. */
  arabic?: string;
  meaning: string;
  reference: string;
};
