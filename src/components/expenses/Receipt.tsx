// A claim's receipt, which opens to be enlarged.

import type { Expense } from '@domain/contract/expenses';
import { Group, Row, ZoomablePhoto } from '@/components/ui';
import { exportFrom } from '@/hooks/useFiles';

export function Receipt({ claim }: { claim: Expense }) {
  const { receiptId: id, receiptUrl, receiptMediaType, date } = claim;
  if (!id || !receiptUrl) return null;
  if (receiptMediaType !== 'application/pdf') {
    return <ZoomablePhoto url={receiptUrl} label="Receipt" />;
  }
  return (
    <Group>
      <Row
        icon="document-text-outline"
        title="Open the receipt"
        caption="PDF"
        onPress={() => exportFrom('GET /files/:id', { params: { id } }, `receipt-${date}.pdf`)}
      />
    </Group>
  );
}
