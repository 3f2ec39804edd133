import { useTranslation } from 'react-i18next';

import { ActionSheet, Banner, ListCard } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { useMemberActions } from '../useMemberActions';
import { MemberRow } from './MemberRow';

function MemberSummary({ member }) {
  const { t } = useTranslation('members');
  const isOwnRow = member.userId === useSession().user.id;
  return (
    <>
      <ListCard>
        <MemberRow member={member} />
      </ListCard>
      {member.flaky && <Banner icon="flag" message={t('flakyExplanation')} />}
      {member.isUnreachable && (
        <Banner
          icon="bell-off"
          message={t(isOwnRow ? 'unreachable.ownExplanation' : 'unreachable.explanation')}
        />
      )}
    </>
  );
}

export function MemberActionSheet({ group, memberList, member, visible, onClose }) {
  const { t } = useTranslation('members');
  return (
    <ActionSheet
      visible={visible}
      onClose={onClose}
      title={t('manage')}
      header={member && <MemberSummary member={member} />}
      actions={useMemberActions(group, memberList, member)}
    />
  );
}
