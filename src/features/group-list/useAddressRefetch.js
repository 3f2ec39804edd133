import { useEffect, useRef } from 'react';

import { useSession } from '../../contexts/session';

/** Refetches the group list when the user's verified address changes, for its invitations. */
export function useAddressRefetch({ refetch }) {
  const { email, isEmailVerified } = useSession().user;
  const verifiedEmail = isEmailVerified ? email : null;
  const previousEmailRef = useRef(verifiedEmail);

  useEffect(() => {
    if (previousEmailRef.current !== verifiedEmail) refetch();
    previousEmailRef.current = verifiedEmail;
  }, [refetch, verifiedEmail]);
}
