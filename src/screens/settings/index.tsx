import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { ScreenTitle } from '@/components/ScreenTitle';
import { SettingRow } from '@/components/SettingRow';
import { SettingSection } from '@/components/SettingSection';
import { SwitchRow } from '@/components/SwitchRow';
import { ChoiceRow } from './components/ChoiceRow';
import { LinkRow } from './components/LinkRow';
import { THEME_OPTIONS } from './setting-options';
import { useSettingsViewModel } from './use-settings-view-model';

export function SettingsScreen(): ReactElement {
  const {
    settings,
    modeOptions,
    learnedWordCount,
    vibrationNote,
    isClearSheetOpen,
    handleSettingsChange,
    handleUrduLayoutChange,
    handleClearRequest,
    handleClearCancel,
    handleClearConfirm,
    handleOpenLearnedWords,
    handleOpenRemoveAds,
    handleOpenAbout,
  } = useSettingsViewModel();

  return (
    <Screen isTab>
      <ScreenTitle title="Settings" />
      <ScreenScrollView>
        <SettingSection title="Typing">
          <ChoiceRow
            title="Default mode"
            icon="language-outline"
            options={modeOptions}
            value={settings.defaultMode}
            onValueChange={(defaultMode) => handleSettingsChange({ defaultMode })}
          />
          <SwitchRow
            title="Urdu letter layout"
            icon="keypad-outline"
            value={settings.urduLayoutEnabled}
            onValueChange={handleUrduLayoutChange}
          />
          <SwitchRow
            title="English autocorrect"
            icon="checkmark-done-outline"
            value={settings.englishAutocorrect}
            onValueChange={(englishAutocorrect) => handleSettingsChange({ englishAutocorrect })}
          />
          <SwitchRow
            title="Disable keyboard"
            description="Plain English, no suggestions"
            icon="power-outline"
            value={!settings.conversionEnabled}
            onValueChange={(isDisabled) => handleSettingsChange({ conversionEnabled: !isDisabled })}
          />
        </SettingSection>
        <SettingSection title="Look and feel">
          <ChoiceRow
            title="Keyboard theme"
            icon="color-palette-outline"
            options={THEME_OPTIONS}
            value={settings.keyboardTheme}
            onValueChange={(keyboardTheme) => handleSettingsChange({ keyboardTheme })}
          />
          <SwitchRow
            title="Key sound"
            icon="volume-medium-outline"
            value={settings.keySound}
            onValueChange={(keySound) => handleSettingsChange({ keySound })}
          />
          <SwitchRow
            title="Vibration"
            description={vibrationNote}
            icon="phone-portrait-outline"
            value={settings.vibrate}
            onValueChange={(vibrate) => handleSettingsChange({ vibrate })}
          />
        </SettingSection>
        <SettingSection title="Your words stay on this phone">
          <SwitchRow
            title="Learn from my typing"
            icon="school-outline"
            value={settings.learningEnabled}
            onValueChange={(learningEnabled) => handleSettingsChange({ learningEnabled })}
          />
          {learnedWordCount !== null && (
            <LinkRow
              title="Learned words"
              icon="book-outline"
              value={learnedWordCount.toLocaleString('en')}
              onPress={handleOpenLearnedWords}
            />
          )}
          <SettingRow
            title="Clear learned words"
            icon="trash-outline"
            isDestructive
            onPress={handleClearRequest}
          />
        </SettingSection>
        <SettingSection>
          <LinkRow
            title={settings.adsRemoved ? 'Your receipt' : 'Remove ads'}
            icon="sparkles-outline"
            onPress={handleOpenRemoveAds}
          />
          <LinkRow title="About" icon="information-circle-outline" onPress={handleOpenAbout} />
        </SettingSection>
      </ScreenScrollView>
      <ConfirmSheet
        isOpen={isClearSheetOpen}
        title="Clear learned words?"
        description="Takhti will forget the words you picked or added, and which words you type together. This can’t be undone."
        confirmTitle="Clear"
        onConfirm={handleClearConfirm}
        onCancel={handleClearCancel}
      />
    </Screen>
  );
}
