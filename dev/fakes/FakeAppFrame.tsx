import { NotoNaskhArabic_400Regular } from '@expo-google-fonts/noto-naskh-arabic/400Regular';
import { NotoNastaliqUrdu_400Regular } from '@expo-google-fonts/noto-nastaliq-urdu/400Regular';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { URDU_FONTS } from '@/styles/urdu-fonts';
import './browser.css';
import { FakeSystemDialog } from './FakeSystemDialog';
import { FakeSystemKeyboard } from './keyboard/FakeSystemKeyboard';

/** A phone-width column with a docked keyboard, system dialogs, and the fonts that a native build embeds. */
export function FakeAppFrame({ children }: PropsWithChildren): ReactElement {
  const [areFontsLoaded] = useFonts({
    [URDU_FONTS.nastaliq.fontFamily]: NotoNastaliqUrdu_400Regular,
    [URDU_FONTS.naskh.fontFamily]: NotoNaskhArabic_400Regular,
    ...Ionicons.font,
  });

  return (
    <View className="w-full max-w-[480px] flex-1 self-center overflow-hidden">
      {areFontsLoaded && <FakeSystemKeyboard>{children}</FakeSystemKeyboard>}
      <FakeSystemDialog />
    </View>
  );
}
