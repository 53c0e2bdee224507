import { REPORT_REASON_LABELS, type OwnOpenCase } from '@jabstep/shared';
import { formatDate, joinDetails } from '../../lib/format';
import { useAppNavigation } from '../../lib/routes';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

export function OpenCaseRow({ openCase }: { openCase: OwnOpenCase }) {
  const navigation = useAppNavigation();
  const { id, kind, otherPlayer, reportReason, createdAt } = openCase;
  const isDispute = kind === 'dispute';
  return (
    <ListRow
      leading={<Icon name="timer-sand" />}
      title={isDispute ? 'Disputed game' : 'Your report'}
      subtitle={joinDetails(
        otherPlayer.displayName,
        reportReason && REPORT_REASON_LABELS[reportReason],
        formatDate(createdAt),
      )}
      onPress={isDispute ? () => navigation.push('Game', { gameId: id }) : undefined}
    />
  );
}
