import { AUDIENCE_LABELS } from '@jabstep/shared';
import { useActionMutation } from '../../lib/data/actions';
import { useOwnPlayer } from '../../lib/session';
import { ChoiceField } from '../../ui/Choices';
import { Column } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { confirmLocationAudience } from './adultConfirmation';

export function PrivacyScreen() {
  const player = useOwnPlayer();
  // The choices show only what the server has stored, so they never claim more privacy than exists.
  const { mutate: setPrivacy, isPending } = useActionMutation('setPrivacy');
  const locationStatus = player.gridCellId
    ? 'Your position is stored, rounded to about 500 m.'
    : 'No position is stored. You can turn it on in Discover.';
  return (
    <Screen title="Privacy">
      <Column gap="xl">
        <ChoiceField
          label="Profile"
          hint="Your rating, position, city and badges. Your name and photo stay visible, so opponents can log games. Hiding this also hides the two below."
          options={AUDIENCE_LABELS}
          value={player.profileVis}
          onChange={(profileVis) => setPrivacy({ profileVis })}
        />
        <ChoiceField
          label="Location"
          hint="Your spot on the map and the courts you play at. Only me erases it and takes you out of Discover."
          options={AUDIENCE_LABELS}
          value={player.locationVis}
          onChange={(audience) =>
            confirmLocationAudience(audience, (locationVis) => setPrivacy({ locationVis }))
          }
        />
        <ChoiceField
          label="History"
          hint="Your record, streak and recent games. An opponent always sees the games you played together."
          options={AUDIENCE_LABELS}
          value={player.historyVis}
          onChange={(historyVis) => setPrivacy({ historyVis })}
        />
        <Notice icon="map-marker-outline" message={isPending ? 'Saving…' : locationStatus} />
      </Column>
    </Screen>
  );
}
