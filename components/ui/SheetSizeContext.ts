import { createContext } from 'react';

/** isShort is true on a small screen, with large text, or while the keyboard is open. */
export const SheetSizeContext = createContext({ isShort: false });
