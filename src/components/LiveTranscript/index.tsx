import { useRef, type ComponentProps, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { UrduText } from '@/components/UrduText';

type LiveTranscriptProps = Pick<ComponentProps<typeof UrduText>, 'children' | 'fontSize' | 'color'> & {
  isCentered?: boolean;
};

/** Fills its parent with read-only Urdu text and keeps the last line in view as the text grows. */
export function LiveTranscript({ isCentered = false, ...textProps }: LiveTranscriptProps): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  return (
    <ScrollView
      ref={scrollViewRef}
      style={styles.scrollView}
      contentContainerStyle={[styles.content, isCentered && styles.centeredContent]}
      nestedScrollEnabled
      keyboardShouldPersistTaps="always"
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
    >
      <UrduText style={isCentered && styles.centeredText} {...textProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1, alignSelf: 'stretch' },
  content: { flexGrow: 1, paddingHorizontal: 16, paddingVertical: 8 },
  centeredContent: { justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
});
