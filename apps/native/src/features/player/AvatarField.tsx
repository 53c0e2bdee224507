import { describeError } from '@jabstep/shared';
import { useMutation } from '@tanstack/react-query';
import type { FieldProps } from '../../lib/forms';
import { Avatar, type AvatarSubject } from '../../ui/Avatar';
import { Button, IconButton } from '../../ui/Button';
import { FieldError } from '../../ui/Field';
import { Column, Row } from '../../ui/Layout';
import { pickAvatar } from './avatarPicker';

/** `value` is a new base64 JPEG, `null` to remove the avatar, or `undefined` to keep it. */
export function AvatarField({
  player,
  value,
  onChange,
  error,
}: FieldProps<string | null | undefined> & { player: AvatarSubject }) {
  const picker = useMutation({
    mutationFn: pickAvatar,
    onSuccess: (base64) => base64 && onChange(base64),
  });
  const avatarUrl =
    value === undefined ? player.avatarUrl : value && `data:image/jpeg;base64,${value}`;
  return (
    <Column gap="sm">
      <Row gap="md">
        <Avatar player={{ ...player, avatarUrl }} size={64} />
        <Button
          label={avatarUrl ? 'Change photo' : 'Add photo'}
          variant="outline"
          size="small"
          onPress={picker.mutate}
        />
        {avatarUrl && (
          <IconButton
            icon="trash-can-outline"
            label="Remove photo"
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      <FieldError error={picker.error ? describeError(picker.error) : error} />
    </Column>
  );
}
