import { createContext, useContext } from 'react';

export const UnknownCredentialsContext = createContext(null);

/**
 * Returns `[credentials, setCredentials]`: the email and password of a sign-in that matched no
 * account. They reach Profile setup through context, because a password must not enter a URL.
 */
export const useUnknownCredentials = () => useContext(UnknownCredentialsContext);
