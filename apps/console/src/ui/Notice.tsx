import type { ReactNode } from 'react';

const RAIL_CLASSES = { dim: 'border-dim', ball: 'border-ball', down: 'border-down' };

interface NoticeProps {
  title?: string;
  /** `down` marks an error, which screen readers announce. */
  color?: keyof typeof RAIL_CLASSES;
  children: ReactNode;
}

export function Notice({ title, color = 'dim', children }: NoticeProps) {
  return (
    <div
      role={color === 'down' ? 'alert' : undefined}
      className={`border-l-rail bg-raised px-4 py-3 ${RAIL_CLASSES[color]}`}
    >
      {title && <p className="label mb-1 text-dim">{title}</p>}
      <p dir="auto" className="whitespace-pre-line wrap-anywhere">
        {children}
      </p>
    </div>
  );
}
