import type { FieldProps } from '../lib/forms';
import { useServices } from '../lib/services';
import { Field } from './Field';
import { Row } from './Layout';

/** Edits an ISO instant in the phone's time zone. */
export function DateTimeField({
  label,
  value,
  onChange,
  error,
}: FieldProps<string> & { label: string }) {
  const { DateTimePicker } = useServices().device;
  const pickerProps = {
    value: new Date(value),
    onChange: (date: Date) => onChange(date.toISOString()),
  };
  return (
    <Field label={label} error={error}>
      <Row gap="sm" isWrapping>
        <DateTimePicker label={`${label} date`} mode="date" {...pickerProps} />
        <DateTimePicker label={`${label} time`} mode="time" {...pickerProps} />
      </Row>
    </Field>
  );
}
