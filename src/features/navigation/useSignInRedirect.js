import { router, useIsFocused, useNavigation, useUnstableGlobalHref } from 'expo-router';
import { findFocusedRoute } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';

import { loadPendingLink, savePendingLink } from '../auth/pending-link';
import { findInviteCode } from '../invitations/api';

/**
 * Returns null for the root. Android reads the launch link asynchronously, so `href` is empty until
 * the link's screen has rendered, and only the navigation state has its path.
 */
function findRequestedHref(href, navigationState) {
  const path = (href || findFocusedRoute(navigationState)?.path)?.replace(/^\//, '');
  return path ? `/${path}` : null;
}

/** Saves `requestedHref`, if any. An invitation that is still pending replaces Sign in. */
async function resolveSignedOutPath(requestedHref) {
  if (requestedHref) await savePendingLink(requestedHref);
  const inviteCode = findInviteCode((await loadPendingLink()) ?? '');
  return inviteCode ? `/invitation/${inviteCode}` : '/sign-in';
}

/** Redirects a signed-out user, and saves the requested `href` for after the sign-in. */
export function useSignInRedirect(isSignedIn) {
  const href = useUnstableGlobalHref();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // After a sign-out, `href` is the previous screen rather than a deep link.
  const shouldSaveLinkRef = useRef(!isSignedIn);

  useEffect(() => {
    if (isSignedIn || !isFocused) return undefined;
    const requestedHref = shouldSaveLinkRef.current
      ? findRequestedHref(href, navigation.getState())
      : null;
    shouldSaveLinkRef.current = false;
    let isCurrent = true;
    resolveSignedOutPath(requestedHref)
      .catch(() => '/sign-in')
      .then((path) => isCurrent && router.dismissTo(path));
    return () => {
      isCurrent = false;
    };
  }, [isSignedIn, isFocused, href, navigation]);
}
