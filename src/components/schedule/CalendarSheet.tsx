// The private link that puts my sign-ups in another calendar.

import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Button, Buttons, Loaded, Sheet, Text, TextBox } from '@/components/ui';
import { useCalendarLink } from '@/hooks/useCalendarLink';
import { ask, toast } from '@/store/feedback.store';

const subscribe = (url: string) =>
  openURL(url.replace(/^https?/, 'webcal')).catch(() =>
    toast('Copy the link, and add it in your calendar under "From URL"', 'danger')
  );

async function copy(url: string) {
  if (await setStringAsync(url)) toast('Link copied');
  else toast('Select the link and copy it', 'danger');
}

export function CalendarSheet({ onClose }: { onClose: () => void }) {
  const { read, renew } = useCalendarLink();

  async function reset() {
    const message = 'Calendars that use the old link will stop updating.';
    if (!(await ask({ title: 'Reset your link?', message, accept: 'Reset', destructive: true })))
      return;
    await renew();
    toast('You have a new link');
  }

  return (
    <Sheet title="Add to my calendar" onClose={onClose}>
      <Text color="secondary">
        Your sign-ups stay up to date in Apple Calendar, Google Calendar or Outlook. Anyone with the
        link can see them. It never includes counselling.
      </Text>
      <Loaded read={read}>
        {url =>
          url ? (
            <>
              <TextBox label="Calendar link" value={url} readOnly selectTextOnFocus />
              <Button
                label="Open in my calendar"
                icon="calendar-outline"
                onPress={() => subscribe(url)}
              />
              <Buttons>
                <Button variant="secondary" label="Copy link" onPress={() => copy(url)} />
                <Button variant="danger" label="Reset link" onPress={reset} />
              </Buttons>
            </>
          ) : (
            <Button label="Make my link" onPress={renew} />
          )
        }
      </Loaded>
    </Sheet>
  );
}
