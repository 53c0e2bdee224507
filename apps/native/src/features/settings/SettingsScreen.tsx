import { LEGAL_DOCUMENTS, UserFacingError } from '@jabstep/shared';
import Constants from 'expo-constants';
import { useActionCaller, useActionMutation, useTask } from '../../lib/data/actions';
import type { ScreenProps } from '../../lib/routes';
import { useServices } from '../../lib/services';
import { useOwnPlayer } from '../../lib/session';
import { ListRow, ToggleRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { AccountRows } from '../account/AccountRows';
import { VerifyEmailNotice } from './VerifyEmailNotice';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const player = useOwnPlayer();
  const { deviceLock } = useServices().device;
  const callAction = useActionCaller();
  const settingsUpdate = useActionMutation('updateSettings');
  const faceUnlockUpdate = useTask(async (faceUnlock: boolean) => {
    if (faceUnlock && !(await deviceLock.isEnrolled()))
      throw new UserFacingError('Set up face unlock or a passcode on your phone first.');
    if (faceUnlock && !(await deviceLock.authenticate())) return;
    await callAction('updateSettings', { faceUnlock });
  });

  return (
    <Screen title="Settings">
      <VerifyEmailNotice />
      <Section title="Privacy and safety">
        <ListRow
          icon="eye-outline"
          title="Privacy"
          subtitle="Who sees your profile, location and history"
          onPress={() => navigation.push('Privacy')}
        />
        <ListRow
          icon="bell-outline"
          title="Notifications"
          onPress={() => navigation.push('NotificationSettings')}
        />
        <ToggleRow
          icon="face-recognition"
          title="Face unlock"
          subtitle="Falls back to your passcode"
          value={faceUnlockUpdate.isPending ? faceUnlockUpdate.variables : player.faceUnlock}
          onChange={faceUnlockUpdate.mutate}
        />
        <ToggleRow
          icon="sword-cross"
          title="Open to challenges"
          value={
            settingsUpdate.isPending
              ? Boolean(settingsUpdate.variables.acceptsChallenges)
              : player.acceptsChallenges
          }
          onChange={(acceptsChallenges) => settingsUpdate.mutate({ acceptsChallenges })}
        />
        <ListRow
          icon="account-cancel-outline"
          title="Blocked players"
          onPress={() => navigation.push('BlockedPlayers')}
        />
        <ListRow
          icon="gavel"
          title="Reports and rulings"
          onPress={() => navigation.push('Standing')}
        />
      </Section>
      <Section title="About">
        <ListRow
          icon="calculator-variant-outline"
          title="How ratings work"
          onPress={() => navigation.push('RatingGuide')}
        />
        {(['guidelines', 'terms', 'privacy'] as const).map((document) => (
          <ListRow
            key={document}
            icon="file-document-outline"
            title={LEGAL_DOCUMENTS[document].title}
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
      </Section>
      <AccountRows />
      <Text variant="caption" color="dim" isCentered>
        Jabstep {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
