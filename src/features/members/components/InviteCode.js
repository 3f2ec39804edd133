import { Text } from '../../../components/ui';

const CODE_STYLE = { letterSpacing: 1.5 };

/** Returns "K7MQ 4TXD" for "K7MQ4TXD". */
export const formatInviteCode = (inviteCode) => `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`;

export function InviteCode({ inviteCode, tone }) {
  return (
    <Text variant="title" tone={tone} style={CODE_STYLE} selectable>
      {formatInviteCode(inviteCode)}
    </Text>
  );
}
