import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import type { TranslationStatus } from '@/voice/voice-state';

type TranslationNoticeProps = { status: TranslationStatus; onTranslate: () => void };

export function TranslationNotice({ status, onTranslate }: TranslationNoticeProps): ReactElement | null {
  switch (status) {
    case 'failed':
      return (
        <Notice
          icon="alert-circle-outline"
          color="danger"
          message="Translation failed&nbsp;– "
          action={{ title: 'Retry', onPress: onTranslate }}
        />
      );
    case 'available':
      return (
        <Notice
          icon="language-outline"
          color="accentText"
          message="Not translated yet"
          action={{ title: 'Translate', onPress: onTranslate }}
        />
      );
    case 'needsSpeech':
      return (
        <Notice
          icon="lock-closed-outline"
          color="accentText"
          message="Speak again to translate. Text you edit stays on this phone."
        />
      );
    case 'omitsEdits':
      return (
        <Notice icon="lock-closed-outline" color="muted" message="The Urdu you edited isn’t translated." />
      );
    case 'translating':
    case 'none':
      return null;
  }
}
