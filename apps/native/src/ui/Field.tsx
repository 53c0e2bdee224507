import type { ReactNode } from 'react';
import { Column } from './Layout';
import { Text } from './Text';

export function FieldError({ error }: { error: string | undefined }) {
  return error ? (
    <Text variant="caption" color="down" role="alert" aria-live="polite">
      {error}
    </Text>
  ) : null;
}

/** Puts a label above an input, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}) {
  return (
    <Column gap="sm">
      <Text variant="label" color="dim">
        {label}
      </Text>
      {children}
      {hint && !error && (
        <Text variant="caption" color="dim">
          {hint}
        </Text>
      )}
      <FieldError error={error} />
    </Column>
  );
}
