import { ChevronLeft } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';

interface PageProps {
  title: string;
  description?: string;
  parent?: { title: string; path: string };
  /** Shown opposite the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, parent, accessory, children }: PageProps) {
  return (
    <div className="mx-auto flex max-w-6xl flex-col gap-4">
      <header className="flex flex-wrap items-end justify-between gap-4 pb-2">
        <div className="min-w-0">
          {parent && (
            <Link
              href={parent.path}
              className="label -mt-4 inline-flex min-h-target items-center gap-1 text-action hover:underline"
            >
              <ChevronLeft size={16} />
              {parent.title}
            </Link>
          )}
          <h1 className="font-display text-4xl tracking-[0.16em] wrap-anywhere">{title}</h1>
          {description && <p className="text-dim">{description}</p>}
        </div>
        {accessory}
      </header>
      {children}
    </div>
  );
}
