import type { ReactNode } from 'react';

interface PanelProps {
  title: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Panel({ title, accessory, children }: PanelProps) {
  return (
    <section aria-label={title} className="panel flex min-w-0 flex-col gap-3 p-5">
      <div className="flex flex-wrap items-center justify-between gap-3">
        <h2 className="label text-dim">{title}</h2>
        {accessory}
      </div>
      {children}
    </section>
  );
}
