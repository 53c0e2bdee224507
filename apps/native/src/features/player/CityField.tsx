import { useState } from 'react';
import { useSearchQuery } from '../../lib/data/actions';
import type { FieldProps } from '../../lib/forms';
import { useSearchInput } from '../../lib/useSearchInput';
import { Column } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { TextField } from '../../ui/TextField';

export function CityField(props: FieldProps<string> & { label: string }) {
  const [initialValue] = useState(props.value);
  const { data } = useSearchQuery(
    'suggestCities',
    useSearchInput(props.value === initialValue ? '' : props.value),
  );
  const suggestions = data?.cities.filter(({ name }) => name !== props.value) ?? [];
  return (
    <Column>
      <TextField autoCapitalize="words" autoCorrect={false} {...props} />
      {suggestions.map(({ id, name }) => (
        <ListRow
          key={id}
          icon="city-variant-outline"
          title={name}
          onPress={() => props.onChange(name)}
        />
      ))}
    </Column>
  );
}
