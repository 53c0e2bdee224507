import { CREDIBILITY_HOLD_THRESHOLD, DISPUTE_PENALTY, REPORT_PENALTY } from '@jabstep/shared';
import { formatDate } from '../../lib/format';
import { useOwnPlayer } from '../../lib/session';
import { Column, Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { Panel } from '../../ui/Panel';
import { SegmentedBar } from '../../ui/SegmentedBar';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';

export function CredibilityPanel() {
  const { credibility, heldAt } = useOwnPlayer();
  return (
    <>
      <Panel accent={heldAt ? 'ball' : 'line'}>
        <Row justify="space-between" align="flex-start" gap="sm" isWrapping>
          <Column accessible aria-label={`Credibility ${credibility}`} role="group">
            <Text variant="label" color="dim">
              Credibility
            </Text>
            <Text variant="scoreLarge">{credibility}</Text>
          </Column>
          {heldAt && <Tag label="On hold" color="ball" />}
        </Row>
        <SegmentedBar
          label="Credibility out of 100"
          fraction={credibility / 100}
          color={heldAt ? 'ball' : 'action'}
        />
        <Text variant="caption" color="dim">
          A confirmed game adds 1. A dispute ruled against you costs {DISPUTE_PENALTY}, and an
          upheld report costs {REPORT_PENALTY}.
        </Text>
      </Panel>
      {heldAt && (
        <Notice
          icon="pause-octagon-outline"
          color="ball"
          message={`A penalty on ${formatDate(heldAt)} left you below ${CREDIBILITY_HOLD_THRESHOLD}. You cannot log games until a moderator reviews your record. You can still confirm and dispute games.`}
        />
      )}
    </>
  );
}
