import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showErrorToast } from '../../../components/show-error-toast';
import { Button, Card, Text, useConfirm } from '../../../components/ui';
import { translateDialog } from '../../../i18n';
import { formatRelativeDay, toWallClock } from '../../../lib/dates';
import { formatAmount } from '../../../lib/money';
import { postToBalance, useCostMutation } from '../api';
import { useClaimConfirmation } from '../useClaimConfirmation';

export function ClaimReview({ balance, onOtherAmount }) {
  const { t } = useTranslation('costs', { keyPrefix: 'claim' });
  const confirm = useConfirm();
  const { groupId, claim, displayName: name } = balance;
  const amount = formatAmount(claim.amountMinor, balance.currency);
  const confirmation = useClaimConfirmation(balance);
  const rejection = useCostMutation(
    groupId,
    (claimId) => postToBalance(balance, `claims/${claimId}/reject`),
    { onError: showErrorToast },
  );

  async function confirmRejection() {
    const texts = translateDialog('costs:claim.rejection', { name, amount });
    if (await confirm({ ...texts, destructive: true })) rejection.mutate(claim.id);
  }

  return (
    <Card className="gap-3">
      <View>
        <Text variant="subheading">{t('review', { amount })}</Text>
        <Text variant="caption" tone="secondary">
          {formatRelativeDay(toWallClock(claim.createdAt))}
        </Text>
      </View>
      {balance.canManage && (
        <View className="gap-1">
          <View className="flex-row flex-wrap gap-2.5">
            <Button
              variant="secondary"
              label={t('reject')}
              className="grow"
              loading={rejection.isPending}
              onPress={confirmRejection}
            />
            <Button
              label={t('confirm')}
              className="grow"
              loading={confirmation.isPending}
              onPress={() => confirmation.mutate(balance)}
            />
          </View>
          <Button variant="link" label={t('otherAmount')} onPress={onOtherAmount} />
        </View>
      )}
    </Card>
  );
}
