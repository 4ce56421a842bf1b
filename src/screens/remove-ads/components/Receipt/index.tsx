import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { FormField } from '@/components/FormField';
import type { ReceiptDetails } from '../../receipt';

type ReceiptProps = {
  receipt: ReceiptDetails;
  onCopy: (code: string) => void;
  onShare: (code: string) => void;
};

export function Receipt({ receipt, onCopy, onShare }: ReceiptProps): ReactElement {
  const { rows, codeLabel, code, restoreHint } = receipt;

  return (
    <Card className="gap-3">
      {rows.map(({ label, value }) => (
        <View key={label} accessible className="flex-row justify-between gap-3">
          <Text className="text-body text-muted">{label}</Text>
          <Text className="shrink text-body font-bold text-white">{value}</Text>
        </View>
      ))}
      <Divider />
      <FormField label={codeLabel}>
        <Text selectable className="px-1 py-3.5 text-center text-body font-bold text-gold">
          {code}
        </Text>
      </FormField>
      <Text className="text-caption text-muted">{restoreHint}</Text>
      <View className="flex-row flex-wrap gap-3">
        <Button title="Copy" icon="copy-outline" className="grow" onPress={() => onCopy(code)} />
        <Button
          title="Share"
          icon="share-social-outline"
          variant="secondary"
          className="grow"
          onPress={() => onShare(code)}
        />
      </View>
    </Card>
  );
}
