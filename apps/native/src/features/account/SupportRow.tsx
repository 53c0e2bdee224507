import { openURL } from 'expo-linking';
import { useTask } from '../../lib/data/actions';
import { useServices } from '../../lib/services';
import { ListRow } from '../../ui/ListRow';

export function SupportRow() {
  const { supportEmail } = useServices().settings;
  const supportMail = useTask(() => openURL(`mailto:${supportEmail}`));
  return (
    <ListRow
      icon="lifebuoy"
      title="Contact support"
      subtitle={supportEmail}
      onPress={supportMail.mutate}
    />
  );
}
