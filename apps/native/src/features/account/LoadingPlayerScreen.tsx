import type { Player } from '@jabstep/shared';
import { useLiveDocument } from '../../lib/data/live';
import { useServices } from '../../lib/services';
import { useSession } from '../../lib/session';
import { Button } from '../../ui/Button';
import { QueryFallback } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';

export function LoadingPlayerScreen() {
  const { backend } = useServices();
  const query = useLiveDocument<Player>(`players/${useSession().uid}`);
  return (
    <Screen
      title="Jabstep"
      footer={
        Boolean(query.error) && (
          <Button label="Sign out" variant="outline" onPress={() => void backend.auth.signOut()} />
        )
      }
    >
      <QueryFallback query={query} />
    </Screen>
  );
}
