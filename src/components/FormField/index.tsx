import type { PropsWithChildren, ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';

type FormFieldProps = PropsWithChildren<{ label: string; error?: string }>;

/** The label, frame and error message of the input in `children`. */
export function FormField({ label, error, children }: FormFieldProps): ReactElement {
  useAnnouncement(error);

  return (
    <View className="gap-1.5">
      <Text className="text-sm text-muted">{label}</Text>
      <View className={`rounded-control border bg-background ${error ? 'border-danger' : 'border-divider'}`}>
        {children}
      </View>
      {error !== undefined && (
        <Text role="alert" className="text-caption text-danger">
          {error}
        </Text>
      )}
    </View>
  );
}
