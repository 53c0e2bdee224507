import type { ColorName } from '@jabstep/design-tokens';
import {
  formatSignedNumber,
  REPORT_REASON_LABELS,
  RULING_LABELS,
  type OwnRuling,
  type RulingKind,
} from '@jabstep/shared';
import { formatDate, joinDetails } from '../../lib/format';
import { useAppNavigation } from '../../lib/routes';
import { Icon, type IconName } from '../../ui/Icon';
import { Column } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

const RULING_ICONS: Record<RulingKind, { name: IconName; color: ColorName }> = {
  dispute_confirmed: { name: 'gavel', color: 'dim' },
  dispute_cancelled: { name: 'gavel', color: 'dim' },
  report_actioned: { name: 'flag-outline', color: 'up' },
  report_dismissed: { name: 'flag-off-outline', color: 'dim' },
  report_upheld: { name: 'flag-outline', color: 'down' },
  rating_reversed: { name: 'undo-variant', color: 'dim' },
  hold_placed: { name: 'pause-octagon-outline', color: 'ball' },
  hold_lifted: { name: 'play-circle-outline', color: 'up' },
  profile_reset: { name: 'account-edit-outline', color: 'ball' },
  account_reinstated: { name: 'account-check-outline', color: 'up' },
};

/** A ruling changes the credibility or the rating, never both. */
function getChange({ credibilityDelta, ratingDelta }: OwnRuling) {
  if (credibilityDelta !== 0) return { delta: credibilityDelta, unit: 'credibility' };
  return ratingDelta === 0 ? null : { delta: ratingDelta, unit: 'rating' };
}

function ChangeLabel({ delta, unit }: { delta: number; unit: string }) {
  return (
    <Column align="flex-end">
      <Text variant="scoreSmall" color={delta < 0 ? 'down' : 'up'}>
        {formatSignedNumber(delta)}
      </Text>
      <Text variant="caption" color="dim" maxFontSizeMultiplier={1.25}>
        {unit}
      </Text>
    </Column>
  );
}

export function RulingRow({ ruling }: { ruling: OwnRuling }) {
  const navigation = useAppNavigation();
  const { kind, gameId, otherPlayer, reportReason, note, createdAt } = ruling;
  const change = getChange(ruling);
  const details = joinDetails(
    otherPlayer?.displayName,
    reportReason && REPORT_REASON_LABELS[reportReason],
    formatDate(createdAt),
  );
  return (
    <ListRow
      leading={<Icon {...RULING_ICONS[kind]} />}
      title={RULING_LABELS[kind]}
      subtitle={note ? `${details}\n“${note}”` : details}
      trailing={change && <ChangeLabel {...change} />}
      accessibilityDetails={
        change ? `${formatSignedNumber(change.delta)} ${change.unit}` : undefined
      }
      onPress={gameId ? () => navigation.push('Game', { gameId }) : undefined}
    />
  );
}
