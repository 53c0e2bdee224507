import type { GroupSummary } from '@jabstep/shared';
import { useState } from 'react';
import { useActionQuery, useSearchQuery } from '../../lib/data/actions';
import { useHasUnread } from '../../lib/data/readMarks';
import { useAppNavigation } from '../../lib/routes';
import { useSearchInput } from '../../lib/useSearchInput';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SearchField } from '../../ui/TextField';
import { UnreadDot } from '../../ui/UnreadDot';
import { describeGroup } from './groupText';

function GroupRow({ group }: { group: GroupSummary }) {
  const navigation = useAppNavigation();
  const hasUnread = useHasUnread(group.id, group.lastMessageAt);
  return (
    <ListRow
      title={group.name}
      subtitle={describeGroup(group)}
      leading={<Avatar player={{ id: group.id, displayName: group.name }} />}
      tag={hasUnread && <UnreadDot />}
      accessibilityDetails={hasUnread ? 'unread messages' : undefined}
      onPress={() => navigation.push('Group', { groupId: group.id })}
    />
  );
}

export function GroupsScreen() {
  const navigation = useAppNavigation();
  const [text, setText] = useState('');
  const searchInput = useSearchInput(text);
  const searchQuery = useSearchQuery('searchGroups', searchInput);
  const ownGroupsQuery = useActionQuery('listMyGroups', {});
  return (
    <Screen
      title="Groups"
      isScrollable={false}
      footer={
        <Button
          label="Create group"
          icon="plus-thick"
          onPress={() => navigation.push('GroupForm', {})}
        />
      }
    >
      <List
        query={searchInput ? searchQuery : ownGroupsQuery}
        getItems={(data) => data.groups}
        renderItem={(group) => <GroupRow group={group} />}
        header={
          <>
            <SearchField label="Search open groups" value={text} onChange={setText} />
            <Section
              title={searchInput ? 'Results' : 'My groups'}
              link={{ label: 'Enter invite code', onPress: () => navigation.push('JoinGroup', {}) }}
            />
          </>
        }
        empty={{
          icon: 'account-group-outline',
          title: searchInput ? 'No match' : 'No groups yet',
          message: searchInput
            ? 'Invite-only groups are not listed. Ask one of their admins for a code.'
            : 'Find your gym, school or crew, or start one.',
        }}
      />
    </Screen>
  );
}
