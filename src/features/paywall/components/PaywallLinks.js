import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '../../../components/ui';
import { openPrivacyPolicy, openTerms } from '../../auth/legal-pages';

function FooterLink({ label, ...touchableProps }) {
  return (
    <Touchable className="min-h-11 min-w-11 items-center justify-center px-2" {...touchableProps}>
      <Text variant="caption" tone="secondary" className="underline">
        {label}
      </Text>
    </Touchable>
  );
}

/** The restore link is omitted without `onRestore`. */
export function PaywallLinks({ isRestoring, isRestoreDisabled, onRestore }) {
  const { t } = useTranslation('premium');

  return (
    <View className="-my-2 flex-row flex-wrap justify-center">
      {onRestore && (
        <FooterLink
          label={t(isRestoring ? 'restoring' : 'restore')}
          disabled={isRestoreDisabled}
          onPress={onRestore}
        />
      )}
      <FooterLink role="link" label={t('paywall.terms')} onPress={openTerms} />
      <FooterLink role="link" label={t('paywall.privacy')} onPress={openPrivacyPolicy} />
    </View>
  );
}
