import type { GroupSummary } from '@jabstep/shared';
import { Avatar } from '../../ui/Avatar';
import { Column, Row } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { describeGroup } from './groupText';

export function GroupBanner({ group }: { group: GroupSummary }) {
  return (
    <Panel>
      <Row gap="md">
        <Avatar player={{ id: group.id, displayName: group.name }} size={56} />
        <Column isFlexible>
          <Text variant="heading">{group.name}</Text>
          <Text variant="caption" color="dim">
            {describeGroup(group)}
          </Text>
        </Column>
      </Row>
    </Panel>
  );
}
