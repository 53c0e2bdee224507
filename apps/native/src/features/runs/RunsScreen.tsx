import { snapToGrid } from '@jabstep/shared';
import { useState } from 'react';
import { useDeviceLocation } from '../../lib/location';
import { useAppNavigation } from '../../lib/routes';
import { Button } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { Screen } from '../../ui/Screen';
import { LocationPrompt } from '../discover/LocationPrompt';
import { RunList } from './RunList';

const SCOPE_LABELS = { nearby: 'Nearby', my_groups: 'Groups', mine: 'Going', past: 'Past' };
const EMPTY_MESSAGES = {
  nearby: 'Be the one who gets it going: pick a court and a time.',
  my_groups: 'Runs posted by the admins of your groups show up here.',
  mine: 'Join a run nearby, or create your own.',
  past: 'Runs you hosted in the last week show up here, ready to repeat.',
};

export function RunsScreen() {
  const navigation = useAppNavigation();
  const [scope, setScope] = useState<keyof typeof SCOPE_LABELS>('nearby');
  const { position, isPending: isLocating } = useDeviceLocation();
  const nearbyInput = isLocating ? null : { scope, ...(position && snapToGrid(position)) };
  return (
    <Screen
      title="Runs"
      isScrollable={false}
      footer={
        <Button
          label="Create run"
          icon="plus-thick"
          onPress={() => navigation.push('RunForm', {})}
        />
      }
    >
      <RunList
        input={scope === 'nearby' ? nearbyInput : { scope }}
        emptyMessage={EMPTY_MESSAGES[scope]}
        header={
          <>
            <Choices label="Runs" options={SCOPE_LABELS} value={scope} onChange={setScope} />
            {scope === 'nearby' && !position && !isLocating && <LocationPrompt />}
          </>
        }
      />
    </Screen>
  );
}
