import type { ProfileView } from '@jabstep/shared';
import { useAppNavigation } from '../../lib/routes';
import { Row } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { SegmentedBar } from '../../ui/SegmentedBar';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export function HeadToHeadPanel({
  view: {
    id,
    displayName,
    headToHead: { wins, losses },
  },
}: {
  view: ProfileView;
}) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      label={`Head to head: you ${wins}, ${displayName} ${losses}`}
      onPress={() => navigation.push('History', { opponent: { id, displayName } })}
    >
      <Panel aria-hidden>
        <Row justify="space-between" gap="sm">
          <Text variant="strong">You {wins}</Text>
          <Text variant="label" color="dim">
            Head to head
          </Text>
          <Text variant="strong">{losses} Them</Text>
        </Row>
        <SegmentedBar label="Your share of wins" fraction={wins / Math.max(1, wins + losses)} />
      </Panel>
    </Touchable>
  );
}
