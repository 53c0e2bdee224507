import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useCourt } from '../../lib/data/names';
import type { FieldProps } from '../../lib/forms';
import { FieldError } from '../../ui/Field';
import { Column } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { CourtPickerSheet } from './CourtPickerSheet';

export function CourtField({
  value,
  onChange,
  error,
  isOptional,
}: FieldProps<string | null> & { isOptional?: boolean }) {
  const [isOpen, setIsOpen] = useState(false);
  // The sheet hides while Add Court is on top, and then reopens with the new court in it.
  const isFocused = useIsFocused();
  const { data: court } = useCourt(value);
  const emptyTitle = isOptional ? 'Court (optional)' : 'Court';
  return (
    <Column gap="xs">
      <ListRow
        icon="map-marker-outline"
        title={court?.name ?? emptyTitle}
        accessibilityDetails="pick a court"
        trailing={
          <Text variant="label" color="action">
            {value ? 'Change' : 'Pick'}
          </Text>
        }
        onPress={() => setIsOpen(true)}
      />
      <FieldError error={error} />
      {isOpen && isFocused && (
        <CourtPickerSheet
          isOptional={isOptional}
          onClose={() => setIsOpen(false)}
          onSelect={(courtId) => {
            onChange(courtId);
            setIsOpen(false);
          }}
        />
      )}
    </Column>
  );
}
