import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ListRow } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { useCopyText } from '../../../contexts/useCopyText';

/** Opens an email to the operator, or copies the address on a phone without a mail app. */
export function OperatorRow() {
  const { t } = useTranslation('premium', { keyPrefix: 'operator' });
  const copyText = useCopyText();
  const { email, operatorEmail } = useSession().user;

  const copyAddress = () => copyText(operatorEmail, t('copied'));

  function composeEmail() {
    const subject = encodeURIComponent(t('subject'));
    const body = encodeURIComponent(t('body', { email }));
    Linking.openURL(`mailto:${operatorEmail}?subject=${subject}&body=${body}`).catch(copyAddress);
  }

  return (
    <ListRow
      icon="mail"
      title={t('title')}
      subtitle={operatorEmail ? t('hint', { operatorEmail }) : t('hintWithoutAddress')}
      onPress={operatorEmail ? composeEmail : undefined}
    />
  );
}
