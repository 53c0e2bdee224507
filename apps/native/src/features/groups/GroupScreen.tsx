import type { ActionResult } from '@jabstep/shared';
import { useState } from 'react';
import { useActionMutation, useActionQuery } from '../../lib/data/actions';
import { useHasUnread } from '../../lib/data/readMarks';
import { showMenu } from '../../lib/menu';
import { useAppNavigation, type ScreenProps } from '../../lib/routes';
import { Button, IconButton, LinkButton } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { Row } from '../../ui/Layout';
import { QueryFallback } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { RunList } from '../runs/RunList';
import { TournamentList } from '../tournaments/TournamentList';
import { GroupBanner } from './GroupBanner';
import { MemberList } from './MemberList';

const SECTION_LABELS = { members: 'Members', runs: 'Runs', tournaments: 'Tournaments' };

function LoadedGroup({ group }: { group: ActionResult<'getGroup'> }) {
  const navigation = useAppNavigation();
  const { id: groupId, name: groupName, role } = group;
  const isAdmin = role === 'admin';
  const canInvite = isAdmin || (role !== null && group.visibility === 'open');
  const [section, setSection] = useState<keyof typeof SECTION_LABELS>('members');
  const hasUnread = useHasUnread(groupId, group.lastMessageAt);
  const join = useActionMutation('joinGroup');
  const departure = useActionMutation('leaveGroup', navigation.goBack);

  function confirmLeaving() {
    showMenu({
      title: `Leave ${groupName}?`,
      message:
        group.memberCount === 1
          ? 'You are the last member, so the group and its chat will be deleted.'
          : 'You forfeit your open matches in its tournaments.',
      options: [
        { label: 'Yes, leave', isDestructive: true, onPress: () => departure.mutate({ groupId }) },
      ],
    });
  }

  function showGroupMenu() {
    showMenu({
      title: groupName,
      options: [
        isAdmin && { label: 'Edit group', onPress: () => navigation.push('GroupForm', { group }) },
        isAdmin && {
          label: 'Banned players',
          onPress: () => navigation.push('GroupBans', { groupId }),
        },
        { label: 'Leave group', isDestructive: true, onPress: confirmLeaving },
      ],
    });
  }

  const header = (
    <>
      <GroupBanner group={group} />
      <Choices label="Section" options={SECTION_LABELS} value={section} onChange={setSection} />
      <Row justify="space-between" isWrapping>
        {section === 'members' && (
          <LinkButton
            label="Group ranking"
            onPress={() =>
              navigation.push('Rankings', {
                scope: 'group',
                scopeId: groupId,
                scopeName: groupName,
              })
            }
          />
        )}
        {section === 'members' && canInvite && (
          <LinkButton
            label="Invite players"
            onPress={() => navigation.push('GroupInvite', { groupId, groupName, isAdmin })}
          />
        )}
        {section === 'runs' && isAdmin && (
          <LinkButton label="Post a run" onPress={() => navigation.push('RunForm', { groupId })} />
        )}
        {section === 'tournaments' && isAdmin && (
          <LinkButton
            label="New tournament"
            onPress={() => navigation.push('TournamentForm', { groupId })}
          />
        )}
      </Row>
    </>
  );

  return (
    <Screen
      title="Group"
      isScrollable={false}
      headerRight={
        role && <IconButton icon="dots-horizontal" label="Group options" onPress={showGroupMenu} />
      }
      footer={
        role ? (
          <Button
            label={hasUnread ? 'Chat · New messages' : 'Chat'}
            icon="chat-outline"
            onPress={() => navigation.push('Chat', { groupId, groupName, isAdmin })}
          />
        ) : (
          <Button
            label="Join group"
            isBusy={join.isPending}
            onPress={() => join.mutate({ groupId })}
          />
        )
      }
    >
      {section === 'members' && <MemberList groupId={groupId} isAdmin={isAdmin} header={header} />}
      {section === 'runs' && (
        <RunList
          input={{ scope: 'group', scopeId: groupId }}
          header={header}
          emptyMessage="Runs that an admin posts show up here and under Runs."
        />
      )}
      {section === 'tournaments' && <TournamentList groupId={groupId} header={header} />}
    </Screen>
  );
}

export function GroupScreen({ route }: ScreenProps<'Group'>) {
  const query = useActionQuery('getGroup', route.params);
  const group = query.data;
  return group ? (
    <LoadedGroup group={group} />
  ) : (
    <Screen title="Group">
      <QueryFallback query={query} />
    </Screen>
  );
}
