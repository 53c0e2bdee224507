import type { RunSummary } from '@jabstep/shared';
import type { ReactNode } from 'react';
import { formatDate, formatTime } from '../../lib/format';
import { useAppNavigation } from '../../lib/routes';
import { Column, Row } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Panel } from '../../ui/Panel';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { CourtRow } from '../courts/CourtRow';
import { isUpcoming } from './runText';

export function RunOverview({
  run,
  statusLabel,
  children,
}: {
  run: RunSummary;
  statusLabel: string;
  children?: ReactNode;
}) {
  const navigation = useAppNavigation();
  const { startsAt, timeZone, court, group } = run;
  const courtTime = formatTime(startsAt, timeZone);
  return (
    <Column>
      <Panel accent={isUpcoming(run) ? 'action' : 'line'}>
        <Row justify="space-between" gap="sm" isWrapping>
          <Text variant="label" color="dim">
            {formatDate(startsAt, timeZone)}
          </Text>
          <Tag label={statusLabel} color={isUpcoming(run) ? 'action' : 'dim'} />
        </Row>
        <Text variant="scoreMedium">{courtTime}</Text>
        {courtTime !== formatTime(startsAt) && (
          <Text variant="caption" color="dim">
            Local time at the court. That is {formatTime(startsAt)} on your phone.
          </Text>
        )}
        {children}
      </Panel>
      {court && (
        <CourtRow court={court} onPress={() => navigation.push('Court', { courtId: court.id })} />
      )}
      {group && (
        <ListRow
          icon="account-group-outline"
          title={group.name}
          onPress={() => navigation.push('Group', { groupId: group.id })}
        />
      )}
    </Column>
  );
}
