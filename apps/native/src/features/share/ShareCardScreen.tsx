import { colors, spacing } from '@jabstep/design-tokens';
import {
  formatSignedNumber,
  PLAYSTYLE_LABELS,
  type Player,
  type Serialized,
} from '@jabstep/shared';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTask } from '../../lib/data/actions';
import { formatScore, joinDetails } from '../../lib/format';
import type { ScreenProps, ShareCardContent } from '../../lib/routes';
import { useServices } from '../../lib/services';
import { useOwnPlayer } from '../../lib/session';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { LinkQrCode } from '../../ui/LinkQrCode';
import { Logo } from '../../ui/Logo';
import { Panel } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';

function describeCard(content: ShareCardContent, player: Serialized<Player>) {
  switch (content.kind) {
    case 'player':
      return {
        tag: 'Rating',
        accent: 'action',
        figure: player.rating,
        caption: joinDetails(
          player.position,
          PLAYSTYLE_LABELS[player.playstyle],
          formatScore(player.wins, player.losses),
        ),
      } as const;
    case 'rank':
      return {
        tag: 'Rank',
        accent: 'win',
        figure: `#${content.rank}`,
        caption: joinDetails(content.scopeName, `rated ${player.rating}`),
      } as const;
    case 'result': {
      const { ownScore, opponentScore, opponentName, ratingDelta } = content;
      const isWin = ownScore > opponentScore;
      return {
        tag: isWin ? 'Win' : 'Final',
        accent: isWin ? 'win' : 'action',
        figure: formatScore(ownScore, opponentScore),
        caption: joinDetails(
          `vs ${opponentName}`,
          ratingDelta !== null && formatSignedNumber(ratingDelta),
        ),
      } as const;
    }
  }
}

export function ShareCardScreen({ route }: ScreenProps<'ShareCard'>) {
  const player = useOwnPlayer();
  const { shareSheet } = useServices().device;
  const cardRef = useRef<View>(null);
  const { tag, accent, figure, caption } = describeCard(route.params, player);
  const sharing = useTask(async () => {
    if (cardRef.current) await shareSheet.shareViewAsImage(cardRef.current);
  });
  return (
    <Screen
      title="Share"
      footer={
        <Button
          label="Share image"
          icon="share-variant"
          isBusy={sharing.isPending}
          onPress={sharing.mutate}
        />
      }
    >
      <View ref={cardRef} collapsable={false} style={styles.canvas}>
        <Panel accent={accent} style={styles.card}>
          <Row justify="space-between">
            <Row gap="xs">
              <Logo size={36} />
              <Text variant="title">Jabstep</Text>
            </Row>
            <Tag label={tag} color={accent} />
          </Row>
          <Column align="center" gap="xs">
            <Avatar player={player} size={88} />
            <Text variant="heading" isCentered>
              {player.displayName}
            </Text>
            <Text variant="scoreLarge" color={accent} allowFontScaling={false}>
              {figure}
            </Text>
            <Text variant="strong" isCentered>
              {caption}
            </Text>
          </Column>
          <Row gap="md">
            <LinkQrCode
              label="Your player code"
              target={{ kind: 'player', id: player.id }}
              size={84}
            />
            <Column isFlexible>
              <Text variant="heading">Got next?</Text>
              <Text variant="caption" color="dim">
                Scan to play me one-on-one.
              </Text>
            </Column>
          </Row>
        </Panel>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  canvas: { padding: spacing.sm, backgroundColor: colors.page },
  card: { gap: spacing.xl, paddingVertical: spacing.lg },
});
