import { formatCount } from '@jabstep/shared';
import { useTask } from '../../lib/data/actions';
import { showMenu } from '../../lib/menu';
import { useAppNavigation } from '../../lib/routes';
import { useServices } from '../../lib/services';
import { useSession } from '../../lib/session';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useQueuedGames } from '../queue/GameQueueProvider';
import { SupportRow } from './SupportRow';

/** What every account can do, including a suspended one. */
export function AccountRows() {
  const navigation = useAppNavigation();
  const { backend, device } = useServices();
  const { email } = useSession();
  const unsentCount = useQueuedGames().filter((item) => !item.refusalMessage).length;
  const dataExport = useTask(async () =>
    device.shareSheet.shareDataExport(
      JSON.stringify(await backend.callAction('exportData', {}), null, 2),
    ),
  );

  function confirmSignOut() {
    showMenu({
      title: 'Sign out?',
      message:
        unsentCount > 0
          ? `${formatCount(unsentCount, 'queued game')} will be sent when you sign in on this phone again.`
          : undefined,
      options: [
        { label: 'Sign out', isDestructive: true, onPress: () => void backend.auth.signOut() },
      ],
    });
  }

  return (
    <Section title="Account">
      <SupportRow />
      <ListRow
        icon="download-outline"
        title="Export my data"
        subtitle={dataExport.isPending ? 'Preparing your file…' : undefined}
        onPress={dataExport.mutate}
      />
      <ListRow icon="logout" title="Sign out" subtitle={email} onPress={confirmSignOut} />
      <ListRow
        icon="trash-can-outline"
        title="Delete account"
        titleColor="down"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Section>
  );
}
