import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { useIdempotentCreate } from '../../../api/idempotency';
import { useApiForm } from '../../../api/useApiForm';
import { FormSheet } from '../../../components/FormSheet';
import { showErrorToast } from '../../../components/show-error-toast';
import {
  Banner,
  Button,
  Card,
  ListCard,
  ListRow,
  ScreenFooter,
  Text,
} from '../../../components/ui';
import { formatAmount } from '../../../lib/money';
import { formatAmountInput } from '../amount-input';
import { deleteClaim, putClaim, useCostMutation } from '../api';
import { buildAmountSchema } from '../schemas';
import { useSheet } from '../useSheet';
import { AmountField } from './AmountField';

/** The user's pending or rejected claim. */
export function OwnClaimStatus({ balance: { groupId, claim, currency } }) {
  const { t } = useTranslation('costs', { keyPrefix: 'claim' });
  const withdrawal = useCostMutation(groupId, () => deleteClaim(groupId), {
    onError: showErrorToast,
  });
  const amount = formatAmount(claim.amountMinor, currency);

  if (claim.isRejected) {
    return (
      <Banner
        message={t('rejected', { amount })}
        actionLabel={t('dismiss')}
        onAction={() => withdrawal.mutate()}
      />
    );
  }
  return (
    <ListCard>
      <ListRow
        title={t('pending', { amount })}
        subtitle={t('pendingHint')}
        titleLines={0}
        badges={
          <Button
            variant="secondary"
            size="small"
            label={t('undo')}
            loading={withdrawal.isPending}
            onPress={() => withdrawal.mutate()}
          />
        }
      />
    </ListCard>
  );
}

function ClaimSheet({ balance: { groupId, owedMinor, currency }, visible, onClose }) {
  const { t } = useTranslation('costs', { keyPrefix: 'claim' });
  // Without a key, a retry would repeat a claim that an admin has confirmed meanwhile.
  const createClaim = useIdempotentCreate(
    (amountMinor, options) => putClaim(groupId, amountMinor, options),
    (_, amountMinor) => putClaim(groupId, amountMinor),
  );
  const mutation = useCostMutation(groupId, createClaim);
  const form = useApiForm({
    schema: z.object({ amountMinor: buildAmountSchema(currency) }),
    defaultValues: { amountMinor: owedMinor > 0 ? formatAmountInput(owedMinor, currency) : '' },
    async onSubmit({ amountMinor }) {
      await mutation.mutateAsync(amountMinor);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      visible={visible}
      title={t('title')}
      submitButton={{ label: t('submit') }}
      onClose={onClose}
    >
      <Card className="gap-3">
        <AmountField form={form} currency={currency} />
        <Text tone="secondary">{t('hint')}</Text>
      </Card>
    </FormSheet>
  );
}

/** A settled member can report a payment too, since some pay in advance. */
export function OwnClaimFooter({ balance }) {
  const { t } = useTranslation('costs', { keyPrefix: 'claim' });
  const { sheet, openSheet } = useSheet();
  const isPending = balance.claim && !balance.claim.isRejected;
  return (
    <>
      {!isPending && (
        <ScreenFooter>
          <Button
            variant={balance.owedMinor > 0 ? 'primary' : 'secondary'}
            label={t('open')}
            onPress={() => openSheet()}
          />
        </ScreenFooter>
      )}
      {sheet && <ClaimSheet key={sheet.key} {...sheet.props} balance={balance} />}
    </>
  );
}
