import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '../../../components/ui';
import { LegalNotice } from './LegalNotice';

export function RegistrationFooter({ form, submitLabel }) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <>
      {!isKeyboardVisible && <LegalNotice />}
      <Button label={submitLabel} loading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
