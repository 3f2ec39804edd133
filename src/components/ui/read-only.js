import { createContext, useContext } from 'react';

/** Replaces the placeholder of a read-only field, which would invite input. */
export const EMPTY_VALUE = '–';

/** While its value is true, the fields and controls under it show their values and take no input. */
export const ReadOnlyContext = createContext(false);

export const useIsReadOnly = () => useContext(ReadOnlyContext);
