import {
  calculateStakes,
  formatSignedNumber,
  isUnderPairLimit,
  type HeadToHead,
  type Stakes,
} from '@jabstep/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLiveDocument } from '../../lib/data/live';
import { usePlayerCard } from '../../lib/data/names';
import { useOwnPlayer } from '../../lib/session';
import { useNow } from '../../lib/useNow';
import { Column, Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { Panel } from '../../ui/Panel';
import { SegmentedBar } from '../../ui/SegmentedBar';
import { Text } from '../../ui/Text';
import { UNRATED_EXPLANATION } from './gameText';

export function StakesSummary({
  stakes,
  winChance,
}: {
  stakes: Stakes;
  winChance?: number | null;
}) {
  return (
    <Column gap="sm">
      <Row justify="space-between" gap="sm" isWrapping>
        <Text variant="label" color="dim">
          Win{' '}
          <Text variant="label" color="up">
            {formatSignedNumber(stakes.winDelta)}
          </Text>
        </Text>
        {winChance ? (
          <Text variant="label" color="dim">
            {winChance}% to win
          </Text>
        ) : null}
        <Text variant="label" color="dim">
          Lose{' '}
          <Text variant="label" color="down">
            {formatSignedNumber(stakes.lossDelta)}
          </Text>
        </Text>
      </Row>
      {winChance ? <SegmentedBar label="Your chance to win" fraction={winChance / 100} /> : null}
    </Column>
  );
}

/** Computed on the phone from stored data, so it works offline. `stakes` is `null` if unknown. */
export function useStakes(opponentId: string): { isRated: boolean; stakes: Stakes | null } {
  const player = useOwnPlayer();
  const profile = usePlayerCard(opponentId, 0)?.profile;
  const { data: headToHead } = useLiveDocument<HeadToHead>(
    `players/${player.id}/headToHeads/${opponentId}`,
  );
  return {
    isRated: isUnderPairLimit(headToHead?.recentRatedAt ?? [], useNow()),
    stakes: profile ? calculateStakes(player, profile) : null,
  };
}

export function UnratedNotice() {
  return <Notice color="ball" message={`Unrated. ${UNRATED_EXPLANATION}`} />;
}

export function StakesPanel({
  opponentId,
  winChance,
}: {
  opponentId: string;
  winChance?: number | null;
}) {
  const { isRated, stakes } = useStakes(opponentId);
  if (!isRated) return <UnratedNotice />;
  return (
    <StakesFrame>
      {stakes ? (
        <StakesSummary stakes={stakes} winChance={winChance} />
      ) : (
        'Points show once the game is confirmed'
      )}
    </StakesFrame>
  );
}

/** Has a fixed minimum height, so that the score pad below does not move as data arrives. */
export function StakesFrame({ children }: { children: ReactElement | string }) {
  return (
    <Panel style={styles.frame}>
      {typeof children === 'string' ? (
        <Text variant="label" color="dim" isCentered>
          {children}
        </Text>
      ) : (
        children
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ frame: { minHeight: 58, justifyContent: 'center' } });
