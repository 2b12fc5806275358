import { StyleSheet, View } from 'react-native';
import { initialsOf } from '../../lib/format';
import { colors, radius, sizes } from '../../theme';
import { Text } from './Text';

export function Avatar({ name }: { name: string }) {
  return (
    <View style={styles.avatar} aria-hidden>
      <Text variant="label" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.recessed,
  },
});
