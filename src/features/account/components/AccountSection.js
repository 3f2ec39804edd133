import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../../components/show-error-toast';
import { Icon, ListCard, ListRow, SectionLabel, Spinner } from '../../../components/ui';
import { useAdapters } from '../../../contexts/adapters';
import { useSession } from '../../../contexts/session';
import { EmailChangeSheet } from '../../auth/components/EmailChangeSheet';
import { PasswordChangeSheet } from '../../auth/components/PasswordChangeSheet';
import { openPrivacyPolicy, openTerms } from '../../auth/legal-pages';
import { fetchAccountExport } from '../api';
import { AccountDeletionSheet } from './AccountDeletionSheet';
import { DisplayNameSheet } from './DisplayNameSheet';

function ExportRow() {
  const { t } = useTranslation('account');
  const { sharing } = useAdapters();

  const dataExport = useMutation({
    async mutationFn() {
      const content = JSON.stringify(await fetchAccountExport(), null, 2);
      await sharing.shareFile({
        fileName: 'regulars-data.json',
        mimeType: 'application/json',
        content,
      });
    },
    onError: showErrorToast,
  });

  return (
    <ListRow
      icon="download"
      title={t('export')}
      trailing={dataExport.isPending && <Spinner />}
      loading={dataExport.isPending}
      onPress={() => dataExport.mutate()}
    />
  );
}

function LinkRow(props) {
  return <ListRow role="link" trailing={<Icon name="external-link" size={18} />} {...props} />;
}

export function AccountSection() {
  const { t } = useTranslation('account');
  const { user } = useSession();
  const [visibleSheet, setVisibleSheet] = useState(null);
  const closeSheet = () => setVisibleSheet(null);

  return (
    <>
      <SectionLabel>{t('title')}</SectionLabel>
      <ListCard>
        <ListRow
          icon="user"
          title={t('name.label')}
          subtitle={user.displayName}
          onPress={() => setVisibleSheet('name')}
        />
        <ListRow
          icon="mail"
          title={t('email')}
          subtitle={user.email}
          onPress={() => setVisibleSheet('email')}
        />
        <ListRow icon="key" title={t('password')} onPress={() => setVisibleSheet('password')} />
        <ExportRow />
        <LinkRow icon="file-text" title={t('terms')} onPress={openTerms} />
        <LinkRow icon="shield" title={t('privacy')} onPress={openPrivacyPolicy} />
        <ListRow
          icon="trash-2"
          tone="danger"
          title={t('deletion.title')}
          onPress={() => setVisibleSheet('deletion')}
        />
      </ListCard>
      <DisplayNameSheet visible={visibleSheet === 'name'} onClose={closeSheet} />
      <EmailChangeSheet visible={visibleSheet === 'email'} onClose={closeSheet} />
      <PasswordChangeSheet visible={visibleSheet === 'password'} onClose={closeSheet} />
      <AccountDeletionSheet visible={visibleSheet === 'deletion'} onClose={closeSheet} />
    </>
  );
}
