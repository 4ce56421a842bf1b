import { createContext } from 'react';

/** True while the system keyboard or the in-app keyboard is open. */
export const KeyboardVisibilityContext = createContext(false);
