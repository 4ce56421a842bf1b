import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Divider } from '../Divider';

export function SettingSection({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
  return (
    <View className="gap-2 pt-1">
      {title !== undefined && (
        <Text role="heading" className="px-1 text-sm font-bold text-muted">
          {title}
        </Text>
      )}
      <View className="rounded-card bg-card px-4">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}
