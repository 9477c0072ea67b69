// A draft's receipt: a photo or a PDF.

import type { Control } from 'react-hook-form';
import { AddTile, useField } from '@/components/form';
import { Field, Group, IconButton, Inline, Row, ZoomablePhoto } from '@/components/ui';
import type { ReceiptSource } from '@/hooks/useExpenseForm';
import { useReceiptUrl } from '@/hooks/useReceipts';
import type { DraftReceipt, ExpenseValues } from '@/store/drafts.store';

function Attached({ receipt, onRemove }: { receipt: DraftReceipt; onRemove: () => void }) {
  const url = useReceiptUrl(receipt);
  return (
    <Group>
      <Row
        icon={receipt.mediaType.startsWith('image/') ? undefined : 'document-text-outline'}
        leading={url ? <ZoomablePhoto url={url} label="Receipt" side={72} /> : null}
        title="Receipt added"
        caption={receipt.name}
        trailing={<IconButton label="Remove receipt" icon="close" onPress={onRemove} />}
      />
    </Group>
  );
}

interface Props {
  control: Control<ExpenseValues>;
  onPick: (source: ReceiptSource) => unknown;
}

export function ReceiptField({ control, onPick }: Props) {
  const { value, onChange, error } = useField(control, 'receipt');
  return (
    <Field label="Receipt" hint="A photo or a PDF, of up to 10 MB" error={error}>
      {value ? (
        <Attached receipt={value} onRemove={() => void onChange(null)} />
      ) : (
        <Inline gap="md" wrap>
          <AddTile label="Camera" icon="camera-outline" onPress={() => onPick('camera')} />
          <AddTile label="Library" icon="images-outline" onPress={() => onPick('library')} />
          <AddTile label="PDF" icon="document-text-outline" onPress={() => onPick('pdf')} />
        </Inline>
      )}
    </Field>
  );
}
