import { CASE_KINDS } from '@jabstep/shared';
import { Bug, LogOut, MapPin, ScrollText, Users, type LucideIcon } from 'lucide-react';
import Link from 'next/link';
import { usePathname, useSearchParams } from 'next/navigation';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Tag } from '../../ui/Tag';
import { Wordmark } from '../../ui/Wordmark';
import { useQueues } from '../queues/QueueProvider';
import { parseCaseKind, QUEUES } from '../queues/queues';
import { getSignedInEmail, signOut } from '../session/sessionApi';

interface Destination {
  title: string;
  path: string;
  icon: LucideIcon;
}

const RECORD_DESTINATIONS: Destination[] = [
  { title: 'Players', path: '/players/', icon: Users },
  { title: 'Courts', path: '/courts/', icon: MapPin },
  { title: 'Audit log', path: '/audit/', icon: ScrollText },
  { title: 'Crash reports', path: '/crashes/', icon: Bug },
];

/** Returns the path of the destination that the current page belongs to. */
function useCurrentSectionPath(): string {
  const pathname = usePathname();
  const caseKind = parseCaseKind(useSearchParams().get('kind'));
  if (caseKind) return QUEUES[caseKind].path;
  return pathname === '/player/' ? '/players/' : pathname;
}

function SidebarLink({ destination, count = 0 }: { destination: Destination; count?: number }) {
  const { title, path, icon: Icon } = destination;
  const isCurrent = useCurrentSectionPath() === path;
  return (
    <Link
      href={path}
      aria-current={isCurrent ? 'page' : undefined}
      className={`flex min-h-target items-center gap-3 border-l-rail px-4 font-bold transition hover:bg-raised ${isCurrent ? 'border-action bg-raised text-action' : 'border-transparent'}`}
    >
      <Icon size={18} className={isCurrent ? undefined : 'text-dim'} />
      <span className="flex-1">{title}</span>
      {count > 0 && <Tag color="ball">{count}</Tag>}
    </Link>
  );
}

function LinkGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <nav aria-label={title} className="flex flex-wrap lg:flex-col">
      <p className="label hidden px-5 pb-2 text-dim lg:block">{title}</p>
      {children}
    </nav>
  );
}

export function Sidebar() {
  const queues = useQueues();
  return (
    <header className="shrink-0 border-b bg-panel lg:w-60 lg:border-r lg:border-b-0">
      <div className="top-0 flex flex-col gap-2 overflow-y-auto pt-6 pb-2 lg:sticky lg:h-dvh lg:gap-7">
        <div className="px-4">
          <Wordmark />
        </div>
        <LinkGroup title="Queues">
          {CASE_KINDS.map((kind) => (
            <SidebarLink key={kind} destination={QUEUES[kind]} count={queues[kind].count} />
          ))}
        </LinkGroup>
        <LinkGroup title="Records">
          {RECORD_DESTINATIONS.map((destination) => (
            <SidebarLink key={destination.path} destination={destination} />
          ))}
        </LinkGroup>
        <div className="mt-auto flex flex-wrap items-center px-2">
          <p className="truncate px-3 text-sm text-dim lg:w-full">{getSignedInEmail()}</p>
          <Button variant="text" onClick={signOut}>
            <LogOut size={16} />
            Sign out
          </Button>
        </div>
      </div>
    </header>
  );
}
