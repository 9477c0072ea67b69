// A form's PDF. It uploads as it is picked, so the form holds only its id, name and size.

import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { StoredFile } from '@domain/contract/files';
import { useField, type FieldProps } from '@/components/form';
import { Button, Field, Group, ProgressBar, Row } from '@/components/ui';
import type { PdfUpload } from '@/hooks/usePdfUpload';
import { fileSize } from '@/lib/document-labels';
import { messageOf } from '@/lib/failure';

type AttachedPdf = Pick<StoredFile, 'id' | 'name' | 'size'> | null;

export function PdfField<Values extends FieldValues>({
  control,
  name,
  label,
  upload,
}: FieldProps<Values, AttachedPdf> & { upload: PdfUpload }) {
  const { value, onChange, error } = useField(control, name);
  const pdf: AttachedPdf = value;
  const [failure, setFailure] = useState<string>();

  function choose() {
    setFailure(undefined);
    upload.choose().then(
      file => file && onChange(file),
      problem => setFailure(messageOf(problem))
    );
  }

  return (
    <Field label={label} hint="Up to 10 MB" error={failure ?? error}>
      {pdf && (
        <Group>
          <Row icon="document-outline" title={pdf.name} caption={fileSize(pdf.size)} />
        </Group>
      )}
      {upload.progress === undefined ? (
        <Button
          variant="secondary"
          icon="cloud-upload-outline"
          label={pdf ? 'Replace the PDF' : 'Choose a PDF'}
          onPress={choose}
        />
      ) : (
        <ProgressBar label="Uploading" share={upload.progress} />
      )}
    </Field>
  );
}
