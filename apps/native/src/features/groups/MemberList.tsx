import type { GroupMemberCard } from '@jabstep/shared';
import type { ReactNode } from 'react';
import { useActionMutation, usePagedAction } from '../../lib/data/actions';
import { showMenu } from '../../lib/menu';
import { useSession } from '../../lib/session';
import { IconButton } from '../../ui/Button';
import { PagedList } from '../../ui/List';
import { PlayerRow } from '../../ui/PlayerRow';
import { Tag } from '../../ui/Tag';

export function MemberList({
  groupId,
  isAdmin,
  header,
}: {
  groupId: string;
  isAdmin: boolean;
  header: ReactNode;
}) {
  const { uid } = useSession();
  const query = usePagedAction('listGroupMembers', { groupId });
  const roleChange = useActionMutation('setGroupRole');
  const removal = useActionMutation('removeGroupMember');

  function showMemberMenu({ id: playerId, displayName, role }: GroupMemberCard) {
    const input = { groupId, playerId };
    showMenu({
      title: displayName,
      options: [
        role === 'admin'
          ? {
              label: 'Demote to member',
              onPress: () => roleChange.mutate({ ...input, role: 'member' }),
            }
          : { label: 'Make admin', onPress: () => roleChange.mutate({ ...input, role: 'admin' }) },
        playerId !== uid && {
          label: 'Remove from group',
          isDestructive: true,
          onPress: () => removal.mutate(input),
        },
        playerId !== uid && {
          label: 'Remove and ban',
          isDestructive: true,
          onPress: () => removal.mutate({ ...input, isBanned: true }),
        },
      ],
    });
  }

  return (
    <PagedList
      query={query}
      header={header}
      getItems={(page) => page.players}
      renderItem={(member) => (
        <PlayerRow
          player={member}
          tag={member.role === 'admin' && <Tag label="Admin" color="win" />}
          actions={
            isAdmin && (
              <IconButton
                icon="dots-vertical"
                label={`Manage ${member.displayName}`}
                onPress={() => showMemberMenu(member)}
              />
            )
          }
        />
      )}
      empty={null}
    />
  );
}
