// What shows when a screen can't be drawn: within the navigator if it can, or else in its place.

import { router, type ErrorBoundaryProps } from 'expo-router';
import { Platform } from 'react-native';
import { Placeholder, Screen, Scroll } from '@/components/ui';
import { DeadEnd } from './DeadEnd';

const apology = {
  icon: 'alert-circle-outline',
  tone: 'danger',
  title: 'Something went wrong',
  message: "This screen couldn't be shown.",
} as const;

// React remembers that a part of the web app failed to download, so only a new page can recover.
const needsNewPage = Platform.OS === 'web';

export function ScreenBreakdown({ retry }: ErrorBoundaryProps) {
  const onPress = needsNewPage ? () => location.reload() : retry;
  return (
    <Screen title="Sorry">
      <Scroll>
        <Placeholder {...apology} action={{ label: 'Try again', onPress }} />
      </Scroll>
    </Screen>
  );
}

export function AppBreakdown({ retry }: ErrorBoundaryProps) {
  async function onPress() {
    if (needsNewPage) return location.assign('/');
    await retry();
    router.replace('/');
  }
  return <DeadEnd {...apology} action={{ label: 'Back to the feed', onPress }} />;
}
