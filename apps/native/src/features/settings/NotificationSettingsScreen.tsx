import {
  getEnumValues,
  NOTIFICATION_CATEGORY_LABELS,
  type NotificationCategory,
  type Preferences,
} from '@jabstep/shared';
import { useTask } from '../../lib/data/actions';
import { OFFLINE_ERROR, useLiveDocument } from '../../lib/data/live';
import { useServices } from '../../lib/services';
import { useSession } from '../../lib/session';
import { Column } from '../../ui/Layout';
import { ToggleRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { VerifyEmailNotice } from './VerifyEmailNotice';

export function NotificationSettingsScreen() {
  const { backend } = useServices();
  const path = `preferences/${useSession().uid}`;
  const query = useLiveDocument<Preferences>(path);
  const mutedCategories = query.data?.mutedCategories ?? [];

  const { mutate: saveMutedCategories } = useTask(async (categories: NotificationCategory[]) => {
    // Offline, Firestore would hold the write in memory and lose it when the app closes.
    if (!query.isLive) throw OFFLINE_ERROR;
    await backend.writeDocument(path, { mutedCategories: categories });
  });

  function setCategoryEnabled(category: NotificationCategory, isEnabled: boolean) {
    const otherCategories = mutedCategories.filter((muted) => muted !== category);
    saveMutedCategories(isEnabled ? otherCategories : [...otherCategories, category]);
  }

  return (
    <Screen title="Notifications">
      <QueryView query={query}>
        {() => (
          <Column>
            {getEnumValues(NOTIFICATION_CATEGORY_LABELS).map((category) => (
              <ToggleRow
                key={category}
                title={NOTIFICATION_CATEGORY_LABELS[category]}
                value={!mutedCategories.includes(category)}
                onChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
              />
            ))}
          </Column>
        )}
      </QueryView>
      <Text variant="caption" color="dim">
        Alerts reach your inbox in the app. We mail you at most once a day, when a game has waited
        24 hours for your answer. Moderators’ notices always arrive.
      </Text>
      <VerifyEmailNotice />
    </Screen>
  );
}
