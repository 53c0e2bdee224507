import { useEffect } from 'react';
import { hideMenu, useMenu } from '../lib/menu';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function MenuHost() {
  const menu = useMenu();
  useEffect(() => hideMenu, []);
  if (!menu) return null;
  const { title, message, options, cancelLabel = 'Cancel' } = menu;
  return (
    <BottomSheet title={title} onClose={hideMenu}>
      {message && <Text color="dim">{message}</Text>}
      {options
        .filter((option) => option !== false)
        .map(({ label, isDestructive, onPress }, index) => (
          <Button
            key={index}
            label={label}
            variant={isDestructive ? 'danger' : 'outline'}
            onPress={() => {
              hideMenu();
              onPress();
            }}
          />
        ))}
      <Touchable label={cancelLabel} onPress={hideMenu}>
        <Text variant="label" color="dim" isCentered>
          {cancelLabel}
        </Text>
      </Touchable>
    </BottomSheet>
  );
}
