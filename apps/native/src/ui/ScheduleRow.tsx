import { StyleSheet } from 'react-native';
import { formatDay, formatTime, joinDetails } from '../lib/format';
import { useNow } from '../lib/useNow';
import { Column } from './Layout';
import { ListRow, type ListRowProps } from './ListRow';
import { Text } from './Text';

/** A row that leads with a day and a time, for runs and matches. */
export function ScheduleRow({
  startsAt,
  timeZone,
  accessibilityDetails,
  ...rowProps
}: ListRowProps & { startsAt: string; timeZone?: string }) {
  const day = formatDay(startsAt, useNow(), timeZone);
  const time = formatTime(startsAt, timeZone);
  return (
    <ListRow
      {...rowProps}
      accessibilityDetails={joinDetails(`${day} ${time}`, accessibilityDetails)}
      leading={
        <Column align="center" style={styles.time}>
          <Text variant="label" color="dim" maxFontSizeMultiplier={1.3}>
            {day}
          </Text>
          <Text variant="strong" maxFontSizeMultiplier={1.3}>
            {time}
          </Text>
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ time: { minWidth: 72 } });
