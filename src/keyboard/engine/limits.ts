/** The most Latin letters that are converted as one word. */
export const MAX_TOKEN_LENGTH = 24;
