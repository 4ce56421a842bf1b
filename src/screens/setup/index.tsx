import { useRef, type ComponentRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { PlainTextInput } from '@/components/PlainTextInput';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { ScreenTitle } from '@/components/ScreenTitle';
import { UrduTextInput } from '@/components/UrduTextInput';
import { PrivacyNote } from './components/PrivacyNote';
import { StepCard } from './components/StepCard';
import { StepProgress } from './components/StepProgress';
import { useSetupViewModel } from './use-setup-view-model';

export function SetupScreen(): ReactElement {
  const {
    stepStates,
    instructions,
    practiceText,
    handlePracticeTextChange,
    handleEnable,
    handleSelect,
    handleFinish,
  } = useSetupViewModel();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isLastStep = stepStates.practice !== 'upcoming';

  /** The keyboard shrinks the scroll view; this keeps the practice box and Finish above it. */
  function handleLayout(): void {
    if (isLastStep) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <Screen>
      <ScreenTitle title="Set up Takhti">
        {!isLastStep && <Chip title="Skip" color="accentText" onPress={handleFinish} />}
      </ScreenTitle>
      <StepProgress stepStates={Object.values(stepStates)} />
      <ScreenScrollView ref={scrollViewRef} onLayout={handleLayout}>
        <StepCard
          number={1}
          title="Enable the keyboard"
          hint={instructions.enableHint}
          state={stepStates.enable}
        >
          <PrivacyNote text={instructions.privacyNote} urduText={instructions.urduPrivacyNote} />
          <Button title="Open keyboard settings" onPress={handleEnable} />
        </StepCard>
        <StepCard number={2} title="Select Takhti" hint={instructions.selectHint} state={stepStates.select}>
          {instructions.needsFieldToSelect && (
            <PlainTextInput
              aria-label="Open the keyboard"
              placeholder="Tap here"
              className="rounded-control bg-background px-4"
            />
          )}
          <Button title={instructions.selectButtonTitle} onPress={handleSelect} />
        </StepCard>
        <StepCard
          number={3}
          title="Try it"
          hint="Type “aap kaise hain” and press space"
          state={stepStates.practice}
          isExpanded={isLastStep}
        >
          <UrduTextInput
            aria-label="Practice text"
            fontSize={22}
            className="rounded-control bg-background px-4 py-2"
            value={practiceText}
            onChangeText={handlePracticeTextChange}
          />
        </StepCard>
        {isLastStep && <Button title="Finish" onPress={handleFinish} />}
      </ScreenScrollView>
    </Screen>
  );
}
