import { createContext } from 'react';

/** The optional element that the entry point has the root layout draw over every screen. */
export const RootOverlayContext = createContext(undefined);
