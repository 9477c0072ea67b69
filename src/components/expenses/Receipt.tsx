// A claim's receipt, a photo or a PDF, which can be enlarged.

import { StyleSheet, View } from 'react-native';
import type { Expense } from '@domain/contract/expenses';
import { PdfReader } from '@/components/documents/PdfReader';
import { Button, Group, Loaded, ZoomablePhoto } from '@/components/ui';
import { exportFrom } from '@/hooks/useFiles';
import { usePdfReceipt } from '@/hooks/useReceipts';

function PdfReceipt({ id, date }: { id: string; date: string }) {
  return (
    <Group>
      <View style={styles.reader}>
        <Loaded read={usePdfReceipt(id)}>{uri => <PdfReader uri={uri} />}</Loaded>
      </View>
      <Button
        variant="plain"
        icon="share-outline"
        label="Save or share"
        onPress={() => exportFrom('GET /files/:id', { params: { id } }, `receipt-${date}.pdf`)}
      />
    </Group>
  );
}

export function Receipt({ claim }: { claim: Expense }) {
  const { receiptId, receiptUrl, receiptMediaType, date } = claim;
  if (!receiptId || !receiptUrl) return null;
  return receiptMediaType === 'application/pdf' ? (
    <PdfReceipt key={receiptId} id={receiptId} date={date} />
  ) : (
    <ZoomablePhoto url={receiptUrl} label="Receipt" />
  );
}

const styles = StyleSheet.create({ reader: { minHeight: 400 } });
