import type { FallbackProps } from 'react-error-boundary';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';

export function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  return (
    <Column isFlexible justify="center">
      <EmptyState
        icon="whistle"
        iconColor="down"
        title="Our foul"
        message="Jabstep hit a problem. Your games, including queued ones, are safe."
        action={{ label: 'Restart', onPress: resetErrorBoundary }}
      />
    </Column>
  );
}
