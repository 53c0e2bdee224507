import type { ReactNode } from 'react';

const COLOR_CLASSES = {
  dim: 'bg-dim',
  action: 'bg-action',
  ball: 'bg-ball',
  up: 'bg-up',
  down: 'bg-down',
};

export function Tag({
  color = 'dim',
  children,
}: {
  color?: keyof typeof COLOR_CLASSES;
  children: ReactNode;
}) {
  return (
    <span
      className={`label inline-block -skew-x-tag px-2.5 pt-1 pb-0.5 whitespace-nowrap text-page ${COLOR_CLASSES[color]}`}
    >
      {children}
    </span>
  );
}
