import { PLAYSTYLE_LABELS, POSITION_LABELS, type Playstyle, type Position } from '@jabstep/shared';
import type { FieldProps } from '../../lib/forms';
import { useSession } from '../../lib/session';
import { ChoiceField } from '../../ui/Choices';
import { TextField } from '../../ui/TextField';
import { AvatarField } from './AvatarField';
import { CityField } from './CityField';

const POSITION_ABBREVIATIONS: Record<Position, string> = {
  PG: 'PG',
  SG: 'SG',
  SF: 'SF',
  PF: 'PF',
  C: 'C',
};

export interface PlayerFormValues {
  displayName: string;
  position: Position | '';
  playstyle: Playstyle | '';
  homeCity: string;
  avatarBase64: string | null | undefined;
}

interface PlayerFieldsProps {
  fields: { [Name in keyof PlayerFormValues]: FieldProps<PlayerFormValues[Name]> };
  avatarUrl: string | null;
}

export function PlayerFields({ fields, avatarUrl }: PlayerFieldsProps) {
  const { displayName: nameField, position: positionField } = fields;
  return (
    <>
      <AvatarField
        player={{ id: useSession().uid, displayName: nameField.value.trim() || '?', avatarUrl }}
        {...fields.avatarBase64}
      />
      <TextField
        label="Name"
        hint="3 to 20 characters. Opponents search for this."
        autoCapitalize="words"
        autoCorrect={false}
        {...nameField}
      />
      <ChoiceField
        label="Position"
        options={POSITION_ABBREVIATIONS}
        hint={positionField.value ? POSITION_LABELS[positionField.value] : undefined}
        {...positionField}
      />
      <ChoiceField label="Playstyle" options={PLAYSTYLE_LABELS} {...fields.playstyle} />
      <CityField label="Home city" {...fields.homeCity} />
    </>
  );
}
