import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  IconCircle,
  ListCard,
  ListRow,
  SectionLabel,
  showToast,
  Spinner,
} from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { usePlans } from '../api';
import { describeFailure, describeOutcome } from '../outcomes';
import { describeEntitlement } from '../plans';
import { useRestore } from '../purchases';
import { usePaywall } from '../usePaywall';
import { CalendarFeedSheet } from './CalendarFeedSheet';

const TOAST_TONES = { success: 'success', danger: 'error' };

const showNotice = ({ message, tone }) => showToast(message, { tone: TOAST_TONES[tone] ?? 'info' });

function getPlanTitleKey({ premium, premiumUntil }, hasStore) {
  if (premium) return 'name';
  if (!hasStore) return 'section.request';
  return premiumUntil ? 'section.renew' : 'section.upgrade';
}

export function PremiumSection() {
  const { t } = useTranslation('premium');
  const { user } = useSession();
  const { openPaywall, requirePremium } = usePaywall();
  const { hasStore } = usePlans();
  const restore = useRestore();
  const [isFeedSheetVisible, setFeedSheetVisible] = useState(false);

  function restorePurchases() {
    restore.mutate(undefined, {
      onSuccess: (outcome) => showNotice(describeOutcome(outcome)),
      onError: (error) => showNotice(describeFailure(error)),
    });
  }

  return (
    <>
      <SectionLabel>{t('badge')}</SectionLabel>
      <ListCard>
        <ListRow
          leading={<IconCircle name="star" tone="accent" />}
          title={t(getPlanTitleKey(user, hasStore))}
          subtitle={describeEntitlement(user)}
          onPress={() => openPaywall()}
        />
        <ListRow
          icon="calendar"
          title={t('feed.title')}
          trailing={!user.premium && <Badge tone="soft" icon="lock" label={t('badge')} />}
          onPress={() => requirePremium(() => setFeedSheetVisible(true))}
        />
        {hasStore && (
          <ListRow
            icon="refresh-cw"
            title={t('restore')}
            trailing={restore.isPending && <Spinner />}
            loading={restore.isPending}
            onPress={restorePurchases}
          />
        )}
      </ListCard>
      <CalendarFeedSheet visible={isFeedSheetVisible} onClose={() => setFeedSheetVisible(false)} />
    </>
  );
}
