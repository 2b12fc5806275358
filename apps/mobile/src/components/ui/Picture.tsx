import { thumbnailOf } from '@mohur/contract';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { IconTile, type IconName } from './Icon';

/** A small square picture, or `icon` where there is none. */
export function Thumbnail({ url, icon, size = 56 }: { url: string | null; icon: IconName; size?: number }) {
  if (!url) return <IconTile name={icon} size={size} />;
  const shape = { width: size, height: size, borderRadius: size / 3 };
  return <Image source={thumbnailOf(url)} recyclingKey={url} style={[styles.thumbnail, shape]} />;
}

/** A wide picture under a navy gradient, which keeps the text on it readable. */
export function Cover({
  url,
  minHeight = 150,
  isBare,
  children,
}: {
  url: string | null;
  minHeight?: number;
  /** With no text on it, the gradient is lighter. */
  isBare?: boolean;
  children?: ReactNode;
}) {
  return (
    <View style={[styles.cover, { minHeight }]}>
      {url ? (
        <Image
          source={url}
          placeholder={thumbnailOf(url)}
          placeholderContentFit="cover"
          recyclingKey={url}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      <LinearGradient
        colors={isBare ? [colors.clear, colors.scrim] : [colors.clear, colors.scrim, colors.navy]}
        locations={isBare ? [0.5, 1] : [0.1, 0.65, 1]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { backgroundColor: colors.recessed },
  cover: {
    justifyContent: 'flex-end',
    gap: space.tight,
    padding: space.margin,
    overflow: 'hidden',
    borderRadius: radius.image,
    backgroundColor: colors.navyLifted,
  },
});
