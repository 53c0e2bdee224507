import { spacing } from '@jabstep/design-tokens';
import { getEnumValues } from '@jabstep/shared';
import { StyleSheet } from 'react-native';
import { Field } from './Field';
import { Row } from './Layout';
import { ShapeBackground } from './ShapeBackground';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, role, isSelected, onPress }: ChipProps) {
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.chip}
    >
      <ShapeBackground
        outline="tag"
        fill={isSelected ? 'action' : undefined}
        stroke={isSelected ? 'action' : 'actionLine'}
      />
      <Text variant="label" color={isSelected ? 'page' : 'action'} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChoicesProps<Value extends string> {
  label: string;
  /** The text of each option, by value, in display order. */
  options: Record<Value, string>;
  value: NoInfer<Value> | '';
  onChange: (value: NoInfer<Value>) => void;
}

/** Leaning tabs with exactly one selection. */
export function Choices<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} isWrapping style={styles.choices}>
      {getEnumValues(options).map((option) => (
        <Chip
          key={option}
          role="radio"
          label={options[option]}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}

export function ChoiceField<Value extends string>({
  hint,
  error,
  ...choicesProps
}: ChoicesProps<Value> & { hint?: string; error?: string }) {
  return (
    <Field label={choicesProps.label} hint={hint} error={error}>
      <Choices {...choicesProps} />
    </Field>
  );
}

const styles = StyleSheet.create({
  choices: { rowGap: spacing.sm },
  chip: { flexGrow: 1, paddingHorizontal: spacing.md },
});
