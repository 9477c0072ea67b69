// Uploads or writes a document, or replaces or removes one.

import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { CollegeDocument } from '@domain/contract/documents';
import { documentSections, isAlwaysSaved } from '@domain/rules/documents';
import { MarkdownField, SelectField, TextField } from '@/components/form';
import { Button, Notice, Screen, Scroll, Segments } from '@/components/ui';
import { useDocumentActions } from '@/hooks/useDocuments';
import { useEntryForm } from '@/hooks/useEntryForm';
import { usePdfUpload } from '@/hooks/usePdfUpload';
import { sectionLabels } from '@/lib/document-labels';
import { fieldProblem } from '@/lib/failure';
import { askToRemove } from '@/lib/questions';
import { toast } from '@/store/feedback.store';
import { PdfField } from './PdfField';

const sections = documentSections.map(value => ({ value, label: sectionLabels[value].name }));

const kinds = [
  { value: 'pdf', label: 'Upload a PDF' },
  { value: 'page', label: 'Write a page' },
];

const valuesOf = (item?: CollegeDocument) => ({
  title: item?.title ?? '',
  section: item?.section ?? 'key_document',
  body: item?.body ?? '',
  fileId: item?.fileId
    ? { id: item.fileId, name: item.fileName ?? '', size: item.fileSize ?? 0 }
    : null,
});

export function DocumentEditor({ item }: { item?: CollegeDocument }) {
  const { create, change, remove } = useDocumentActions();
  const upload = usePdfUpload();
  const { control, submitWith, reset } = useEntryForm(valuesOf(item));
  const [kind, setKind] = useState(item?.body ? 'page' : 'pdf');
  const savesItself = isAlwaysSaved(useWatch({ control, name: 'section' }));

  const save = submitWith(async ({ fileId: pdf, body, ...filing }) => {
    if (kind === 'pdf' && !pdf) throw fieldProblem('fileId', 'Choose a PDF');
    const input = { ...filing, ...(kind === 'pdf' ? { fileId: pdf?.id } : { body, fileId: null }) };
    const { version } = await (item ? change(item.id, input) : create(input));
    toast(version === item?.version ? 'Changes saved' : `Version ${version} published`);
    router.dismissTo('/manage/documents');
  });

  async function confirmRemove({ id }: CollegeDocument) {
    if (
      !(await askToRemove('this document', "Members' saved copies go too. This can't be undone."))
    )
      return;
    await remove(id);
    reset();
    toast('Document removed');
    router.dismissTo('/manage/documents');
  }

  return (
    <Screen
      title={item ? 'Edit document' : 'New document'}
      parent="/manage/documents"
      actions={[
        item && { label: 'Remove', icon: 'trash-outline', onPress: () => confirmRemove(item) },
      ]}
      footer={
        <Button
          label={item ? 'Save changes' : 'Publish'}
          disabled={upload.progress !== undefined}
          onPress={save}
        />
      }
    >
      <Scroll>
        <TextField control={control} name="title" label="Title" />
        <SelectField
          control={control}
          name="section"
          label="Section"
          choices={sections}
          hint={
            savesItself ? "Safety documents save themselves on every member's device" : undefined
          }
        />
        <Segments label="Content" choices={kinds} value={kind} onChange={setKind} />
        {kind === 'pdf' ? (
          <PdfField control={control} name="fileId" label="PDF" upload={upload} />
        ) : (
          <MarkdownField control={control} name="body" label="Page" />
        )}
        {item && (
          <Notice
            message={`New content becomes version ${item.version + 1}, and members' saved copies update themselves.`}
          />
        )}
      </Scroll>
    </Screen>
  );
}
