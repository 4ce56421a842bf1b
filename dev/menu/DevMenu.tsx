import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { KeyboardPlayground } from '../playground/KeyboardPlayground';
import { devSwitchesById } from './dev-switch';
import { DevSwitchRow } from './DevSwitchRow';

export function DevMenu({ children }: PropsWithChildren): ReactElement {
  const [openView, setOpenView] = useState<'menu' | 'playground' | 'errorScreen' | null>(null);

  // The root layout's error boundary catches this and shows the error screen.
  if (openView === 'errorScreen') throw new Error('The dev menu simulated a render error.');

  return (
    <View className="flex-1">
      <View className={openView === 'playground' ? 'hidden' : 'flex-1'}>{children}</View>
      {openView === 'playground' && <KeyboardPlayground onClose={() => setOpenView(null)} />}
      <Touchable
        aria-label="Dev menu"
        className="absolute left-0 top-1/3 rounded-r-lg bg-warning px-0.5 py-4"
        onPress={() => setOpenView('menu')}
      >
        <Icon name="construct" size={14} color="background" />
      </Touchable>
      <Sheet isOpen={openView === 'menu'} title="Dev menu" onClose={() => setOpenView(null)}>
        <Button title="Keyboard playground" icon="keypad-outline" onPress={() => setOpenView('playground')} />
        {[...devSwitchesById.values()].map((devSwitch) => (
          <DevSwitchRow key={devSwitch.id} devSwitch={devSwitch} />
        ))}
        <Button
          variant="danger"
          title="Throw a render error"
          icon="bug-outline"
          onPress={() => setOpenView('errorScreen')}
        />
      </Sheet>
    </View>
  );
}
