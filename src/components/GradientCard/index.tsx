import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '@/styles/colors';

export function GradientCard({ className = '', children, ...viewProps }: ViewProps): ReactElement {
  return (
    <View className={`overflow-hidden rounded-card p-4 ${className}`} {...viewProps}>
      <LinearGradient
        colors={[colors.gradientStart, colors.gradientEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
