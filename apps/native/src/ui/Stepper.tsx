import { Button } from './Button';
import { Field } from './Field';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function StepButtons({ label, value, min, max, step = 1, onChange }: StepperProps) {
  return (
    <Row>
      <Button
        icon="minus"
        isIconOnly
        label={`Decrease ${label}`}
        variant="outline"
        size="small"
        isFlexible
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Button
        icon="plus"
        isIconOnly
        label={`Increase ${label}`}
        variant="outline"
        size="small"
        isFlexible
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

export function StepperField({
  hint,
  error,
  ...stepperProps
}: StepperProps & { hint?: string; error?: string }) {
  return (
    <Field label={stepperProps.label} hint={hint} error={error}>
      <Row>
        <Column isFlexible>
          <Text variant="scoreMedium" aria-live="polite">
            {stepperProps.value}
          </Text>
        </Column>
        <Column isFlexible>
          <StepButtons {...stepperProps} label={stepperProps.label.toLowerCase()} />
        </Column>
      </Row>
    </Field>
  );
}
