import { describeError } from '@jabstep/shared';
import { SearchX, TriangleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from './Button';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, children }: EmptyStateProps) {
  return (
    <div className="flex flex-col items-center gap-2 px-4 py-8 text-center">
      <Icon size={36} className="text-dim" />
      <p className="font-display text-2xl tracking-widest">{title}</p>
      <p className="mb-2 max-w-md text-dim">{message}</p>
      {children}
    </div>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  return (
    <div role="alert">
      <EmptyState icon={TriangleAlert} title="Could not load" message={describeError(error)}>
        <Button variant="outline" onClick={() => onRetry()}>
          Retry
        </Button>
      </EmptyState>
    </div>
  );
}

export function NotFound() {
  return (
    <EmptyState
      icon={SearchX}
      title="Page not found"
      message="That link is incomplete or out of date. Pick a page from the menu."
    />
  );
}
