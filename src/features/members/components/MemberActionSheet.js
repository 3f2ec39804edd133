import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Banner, ListCard } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { useMemberActions } from '../useMemberActions';
import { MemberMergeSheet } from './MemberMergeSheet';
import { MemberNameSheet } from './MemberNameSheet';
import { MemberRemovalSheet } from './MemberRemovalSheet';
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
      {member.isPlaceholder && (
        <Banner tone="info" icon="user" message={t('nameOnly.explanation')} />
      )}
      {member.isUnreachable && !member.isPlaceholder && (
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
  const [isRemovalVisible, setIsRemovalVisible] = useState(false);
  const [isRenameVisible, setIsRenameVisible] = useState(false);
  const [isMergeVisible, setIsMergeVisible] = useState(false);
  const actions = useMemberActions(group, memberList, member, {
    onRename: () => setIsRenameVisible(true),
    onMerge: () => setIsMergeVisible(true),
    onRemove: () => setIsRemovalVisible(true),
  });

  return (
    <>
      <ActionSheet
        visible={visible}
        onClose={onClose}
        title={t('manage')}
        header={member && <MemberSummary member={member} />}
        actions={actions}
      />
      {member?.isPlaceholder && (
        <MemberNameSheet
          group={group}
          member={member}
          visible={isRenameVisible}
          onClose={() => setIsRenameVisible(false)}
        />
      )}
      {member?.isPlaceholder && (
        <MemberMergeSheet
          group={group}
          memberList={memberList}
          member={member}
          visible={isMergeVisible}
          onClose={() => setIsMergeVisible(false)}
        />
      )}
      {member && (
        <MemberRemovalSheet
          group={group}
          member={member}
          visible={isRemovalVisible}
          onClose={() => setIsRemovalVisible(false)}
        />
      )}
    </>
  );
}
