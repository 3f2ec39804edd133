import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useLayoutEffect, useMemo, useRef } from 'react';

import { useIsOffline } from '../api/connectivity';
import { invalidateAllGroups } from '../api/group-cache';
import { queryKeys } from '../api/query-keys';
import { createSocket, maintainConnection } from '../api/socket';
import { useAdapters } from './adapters';
import { useSession } from './session';

const SocketContext = createContext(null);

/** Keeps one socket connected for the signed-in user while the app is online. */
export function SocketProvider({ children }) {
  const { socketAuthentication } = useAdapters();
  const { token } = useSession();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const socket = useMemo(
    () => createSocket(socketAuthentication.getOptions(token)),
    [socketAuthentication, token],
  );

  useEffect(() => {
    if (isOffline) return undefined;
    return maintainConnection(socket, {
      // Events sent while the socket was not connected are lost.
      onConnect: () => invalidateAllGroups(queryClient),
      // `GET /me` distinguishes a revoked session from an unreachable server.
      onFailure: () => queryClient.invalidateQueries({ queryKey: queryKeys.currentUser }),
    });
  }, [socket, isOffline, queryClient]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}

/** Calls the latest `handler(payload)` for each socket event called `name`, while mounted. */
export function useSocketEvent(name, handler) {
  const socket = useContext(SocketContext);
  const handlerRef = useRef(handler);

  useLayoutEffect(() => {
    handlerRef.current = handler;
  });

  useEffect(() => {
    const listener = (payload) => handlerRef.current(payload);
    socket.on(name, listener);
    return () => socket.off(name, listener);
  }, [socket, name]);
}
