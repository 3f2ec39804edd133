import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconButton, LinkedText, Text } from '../../../components/ui';
import { useCopyText } from '../../../contexts/useCopyText';

export function PaymentInstructions({ balance: { paymentInstructions, owedMinor } }) {
  const { t } = useTranslation('costs', { keyPrefix: 'balance' });
  const copyText = useCopyText();
  if (!paymentInstructions && owedMinor <= 0) return null;

  return (
    <Card className="flex-row items-start gap-3">
      <View className="flex-1 gap-1">
        <Text role="heading" variant="overline" tone="accent">
          {t('howToPay')}
        </Text>
        <LinkedText selectable>{paymentInstructions || t('noInstructions')}</LinkedText>
      </View>
      {paymentInstructions ? (
        <IconButton
          variant="muted"
          icon="copy"
          label={t('copy')}
          onPress={() => copyText(paymentInstructions, t('copied'))}
        />
      ) : null}
    </Card>
  );
}
