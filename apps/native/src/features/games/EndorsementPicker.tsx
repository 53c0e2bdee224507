import {
  BADGE_LABELS,
  endorsementsField,
  getEnumValues,
  MAX_ENDORSEMENTS_PER_GAME,
  type BadgeKey,
} from '@jabstep/shared';
import { useState } from 'react';
import type { ValidationError } from 'yup';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Choices';
import { FieldError } from '../../ui/Field';
import { Column, Row } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

interface EndorsementPickerProps {
  value: BadgeKey[];
  onChange: (badgeKeys: BadgeKey[]) => void;
}

export function EndorsementPicker({ value, onChange }: EndorsementPickerProps) {
  const [error, setError] = useState<string>();

  function toggleBadge(badgeKey: BadgeKey) {
    try {
      onChange(
        endorsementsField.validateSync(
          value.includes(badgeKey) ? value.filter((key) => key !== badgeKey) : [...value, badgeKey],
        ),
      );
      setError(undefined);
    } catch (validationError) {
      setError((validationError as ValidationError).message);
    }
  }

  return (
    <Column gap="sm">
      <Text variant="caption" color="dim">
        What did they do well? Pick up to {MAX_ENDORSEMENTS_PER_GAME}, or none.
      </Text>
      <Row gap="sm" isWrapping>
        {getEnumValues(BADGE_LABELS).map((badgeKey) => (
          <Chip
            key={badgeKey}
            role="checkbox"
            label={BADGE_LABELS[badgeKey]}
            isSelected={value.includes(badgeKey)}
            onPress={() => toggleBadge(badgeKey)}
          />
        ))}
      </Row>
      <FieldError error={error} />
    </Column>
  );
}

/** A row that opens the picker in a sheet. */
export function EndorsementRow({
  opponentName,
  value,
  onChange,
}: EndorsementPickerProps & { opponentName: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const title = `Endorse ${opponentName}`;
  return (
    <>
      <ListRow
        icon="medal-outline"
        title={title}
        subtitle={value.map((badgeKey) => BADGE_LABELS[badgeKey]).join(', ')}
        trailing={
          <Text variant="label" color="action">
            {value.length} of {MAX_ENDORSEMENTS_PER_GAME}
          </Text>
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          <EndorsementPicker value={value} onChange={onChange} />
          <Button label="Done" onPress={() => setIsOpen(false)} />
        </BottomSheet>
      )}
    </>
  );
}
