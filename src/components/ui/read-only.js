import { createContext, useContext } from 'react';

/** While its value is true, the fields and controls under it show their values and take no input. */
export const ReadOnlyContext = createContext(false);

export const useIsReadOnly = () => useContext(ReadOnlyContext);
