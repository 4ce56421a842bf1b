import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Button } from '@/components/Button';

type KeyboardErrorBoundaryProps = PropsWithChildren<{ onSwitchKeyboard: () => void }>;
type KeyboardErrorBoundaryState = { hasError: boolean };

/** Keeps the user able to type after a render error: it can remount the keyboard or open the system's picker. */
export class KeyboardErrorBoundary extends Component<KeyboardErrorBoundaryProps, KeyboardErrorBoundaryState> {
  state: KeyboardErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): KeyboardErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <View className="flex-1 items-center justify-center gap-4 bg-background p-4">
        <Text role="heading" className="text-center text-body font-bold text-white">
          Takhti ran into a problem
        </Text>
        <View className="w-full max-w-sm flex-row flex-wrap gap-3">
          <Button
            className="grow"
            title="Try again"
            variant="secondary"
            onPress={() => this.setState({ hasError: false })}
          />
          <Button className="grow" title="Switch keyboard" onPress={this.props.onSwitchKeyboard} />
        </View>
      </View>
    );
  }
}
