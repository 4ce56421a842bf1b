import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Image, StyleSheet, type ImageProps } from 'react-native';
import type { Backdrop } from '@/photo-text/project';

type PhotoBackdropProps = Pick<ImageProps, 'testID' | 'resizeMethod' | 'onLoad' | 'onError'> & {
  backgroundColors: Backdrop['backgroundColors'];
  photoUri: string | null;
};

/** Fills its parent with a photo project's background or photo. */
export function PhotoBackdrop({
  backgroundColors,
  photoUri,
  ...imageProps
}: PhotoBackdropProps): ReactElement | null {
  if (backgroundColors) return <LinearGradient colors={backgroundColors} style={StyleSheet.absoluteFill} />;
  if (photoUri === null) return null;
  // Android fades an image in after `onLoad`, so a capture would show it translucent.
  return (
    <Image
      source={{ uri: photoUri }}
      resizeMode="stretch"
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
