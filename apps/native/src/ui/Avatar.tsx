import { avatarPalettes, fontFamilies } from '@jabstep/design-tokens';
import { getInitials } from '@jabstep/shared';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

export interface AvatarSubject {
  id: string;
  displayName: string;
  avatarUrl?: string | null;
}

function selectPalette(id: string) {
  const hash = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarPalettes[hash % avatarPalettes.length] ?? avatarPalettes[0];
}

export function Avatar({ player, size = 44 }: { player: AvatarSubject; size?: number }) {
  const { fill, border } = selectPalette(player.id);
  return (
    <View
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: fill, borderColor: border },
      ]}
      aria-hidden
    >
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontFamily: fontFamilies.display, fontSize: size * 0.5, lineHeight: size * 0.64 }}
      >
        {getInitials(player.displayName)}
      </Text>
      {player.avatarUrl && (
        <Image
          source={player.avatarUrl}
          recyclingKey={player.id}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
});
