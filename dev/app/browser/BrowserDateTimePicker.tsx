import { colors, fontFamilies, spacing } from '@jabstep/design-tokens';
import { format } from 'date-fns/format';
import type { DateTimePickerProps } from '../../../apps/native/src/lib/services';

const INPUT_STYLE = {
  flex: 1,
  minHeight: 48,
  padding: `0 ${spacing.md}px`,
  border: 0,
  colorScheme: 'dark',
  background: colors.raised,
  color: colors.ink,
  font: `16px ${fontFamilies.body}`,
};

export function BrowserDateTimePicker({ label, mode, value, onChange }: DateTimePickerProps) {
  const parts = { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };

  function changePart(text: string) {
    const newValue = new Date(mode === 'date' ? `${text}T${parts.time}` : `${parts.date}T${text}`);
    if (!Number.isNaN(newValue.getTime())) onChange(newValue);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={parts[mode]}
      onChange={(event) => changePart(event.target.value)}
      style={INPUT_STYLE}
    />
  );
}
