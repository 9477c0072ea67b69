// Writes a news item or announcement, or edits one.

import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import type { NewsItem, NewsStatus } from '@domain/contract/news';
import { fileUrl } from '@domain/rules/addresses';
import { limits } from '@domain/rules/limits';
import { MarkdownField, PhotosField, SwitchField, TextField } from '@/components/form';
import { Button, Buttons, Group, Screen, Scroll } from '@/components/ui';
import { useEntryForm } from '@/hooks/useEntryForm';
import { usePhotoUploads } from '@/hooks/useFiles';
import { useNewsActions } from '@/hooks/useNews';
import { askToDelete } from '@/lib/questions';
import { ask, toast } from '@/store/feedback.store';

const valuesOf = (item?: NewsItem) => ({
  title: item?.title ?? '',
  body: item?.body ?? '',
  imageIds: item?.imageIds.map(id => ({ id, url: fileUrl(id) })) ?? [],
  isAnnouncement: item?.isAnnouncement ?? false,
  pinned: item?.pinned ?? false,
  isSafety: item?.isSafety ?? false,
});

const askToAnnounce = (isSafety: boolean) =>
  ask({
    title: 'Notify the whole college?',
    message: isSafety
      ? 'Everyone gets a push, even those who have turned announcements off.'
      : 'Everyone who has announcements on gets a push.',
    accept: 'Publish',
  });

const askToWithdraw = () =>
  ask({
    title: 'Take this off the feed?',
    message: 'It becomes a draft that only staff can see.',
    accept: 'Unpublish',
    destructive: true,
  });

export function NewsEditor({ item }: { item?: NewsItem }) {
  const { create, change, remove } = useNewsActions();
  const uploads = usePhotoUploads();
  const { control, submitWith, reset } = useEntryForm(valuesOf(item));
  const isAnnouncement = useWatch({ control, name: 'isAnnouncement' });
  const isLive = item?.status === 'published';

  const saveAs = (status: NewsStatus) =>
    submitWith(async ({ imageIds, pinned, isSafety, ...words }) => {
      const announces =
        status === 'published' && isAnnouncement && !(isLive && item.isAnnouncement);
      if (announces && !(await askToAnnounce(isSafety))) return false;
      if (isLive && status === 'draft' && !(await askToWithdraw())) return false;

      const marks = isAnnouncement && { pinned, isSafety };
      const input = { ...words, ...marks, status, imageIds: imageIds.map(image => image.id) };
      await (item ? change(item.id, input) : create(input));
      toast(
        status === 'draft' ? 'Draft saved' : isLive ? 'Changes saved' : 'Published to the feed'
      );
      router.dismissTo(`/manage/news?status=${status}`);
    });

  async function confirmDelete({ id }: NewsItem) {
    if (!(await askToDelete('this item'))) return;
    await remove(id);
    reset();
    toast('Item deleted');
    router.dismissTo('/manage/news');
  }

  return (
    <Screen
      title={item ? 'Edit item' : 'New item'}
      parent="/manage/news"
      actions={[
        item && { label: 'Delete', icon: 'trash-outline', onPress: () => confirmDelete(item) },
      ]}
      footer={
        <Buttons>
          <Button
            variant="secondary"
            label={isLive ? 'Unpublish' : 'Save draft'}
            disabled={uploads.uploading}
            onPress={saveAs('draft')}
          />
          <Button
            label={isLive ? 'Save changes' : 'Publish'}
            disabled={uploads.uploading}
            onPress={saveAs('published')}
          />
        </Buttons>
      }
    >
      <Scroll>
        <TextField control={control} name="title" label="Title" />
        <MarkdownField control={control} name="body" label="Body" />
        <PhotosField
          control={control}
          name="imageIds"
          label="Images"
          most={limits.newsImages}
          uploads={uploads}
        />
        <Group>
          <SwitchField
            control={control}
            name="isAnnouncement"
            label="Announcement"
            hint="Notifies members when it is published"
          />
          {isAnnouncement && (
            <SwitchField
              control={control}
              name="pinned"
              label="Pin to the top"
              hint="Stays first in the feed until it is unpinned"
            />
          )}
          {isAnnouncement && (
            <SwitchField
              control={control}
              name="isSafety"
              label="Safety"
              hint="Pushed to everyone, whatever their settings"
            />
          )}
        </Group>
      </Scroll>
    </Screen>
  );
}
