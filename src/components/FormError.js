import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { Banner } from './ui';

/** Shows the error that `setFormErrors` could not attach to a field of the form. */
export function FormError({ control }) {
  const { errors } = useFormState({ control });
  const message = errors.root?.server?.message;

  // iOS has no live regions, so VoiceOver would not mention the banner.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message ? <Banner tone="danger" icon="alert-circle" message={message} /> : null;
}
