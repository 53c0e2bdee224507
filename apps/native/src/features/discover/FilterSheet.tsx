import { discoverFiltersSchema } from '@jabstep/shared';
import type { InferType } from 'yup';
import { useForm } from '../../lib/forms';
import { useOwnPlayer } from '../../lib/session';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button, LinkButton } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { ToggleRow } from '../../ui/ListRow';
import { TextField } from '../../ui/TextField';

const NEAR_RATING_SPAN = 100;

export type DiscoverFilters = InferType<typeof discoverFiltersSchema>;

export function FilterSheet({
  filters,
  onApply,
}: {
  filters: DiscoverFilters;
  onApply: (filters: DiscoverFilters) => void;
}) {
  const { rating } = useOwnPlayer();
  const form = useForm({
    schema: discoverFiltersSchema,
    initialValues: {
      minRating: String(filters.minRating ?? ''),
      maxRating: String(filters.maxRating ?? ''),
      friendsOnly: filters.friendsOnly ?? false,
    },
    onSubmit: onApply,
  });
  return (
    <BottomSheet title="Filter players" onClose={() => onApply(filters)}>
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <TextField
            label="Lowest rating"
            placeholder="Any"
            inputMode="numeric"
            {...form.fields.minRating}
          />
        </Column>
        <Column isFlexible>
          <TextField
            label="Highest rating"
            placeholder="Any"
            inputMode="numeric"
            {...form.fields.maxRating}
          />
        </Column>
      </Row>
      <LinkButton
        label={`Within ${NEAR_RATING_SPAN} of my rating`}
        onPress={() =>
          onApply({
            minRating: Math.max(0, rating - NEAR_RATING_SPAN),
            maxRating: rating + NEAR_RATING_SPAN,
            friendsOnly: form.values.friendsOnly,
          })
        }
      />
      <ToggleRow title="Friends only" {...form.fields.friendsOnly} />
      <Row>
        <Button label="Clear" variant="outline" isFlexible onPress={() => onApply({})} />
        <Button label="Apply" isFlexible onPress={form.submit} />
      </Row>
    </BottomSheet>
  );
}
