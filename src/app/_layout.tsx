// The root: providers, the navigator, and what shows above every screen.

import '@/lib/intl';
import { QueryClientProvider } from '@tanstack/react-query';
import {
  DefaultTheme,
  router,
  SplashScreen,
  Stack,
  ThemeProvider,
  type ErrorBoundaryProps,
} from 'expo-router';
import { useEffect } from 'react';
import { DeadEnd } from '@/components/navigation/DeadEnd';
import { WhileSignedIn } from '@/components/navigation/WhileSignedIn';
import { RollCallBanner } from '@/components/roll-call/RollCallBanner';
import { DialogHost, PageBanner, ToastHost } from '@/components/ui';
import { useStartup } from '@/hooks/useStartup';
import { useSession } from '@/store/session.store';
import { usePalette } from '@/theme';

void SplashScreen.preventAutoHideAsync();

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  async function recover() {
    await retry();
    router.replace('/');
  }
  return (
    <DeadEnd
      icon="alert-circle-outline"
      tone="danger"
      title="Something went wrong"
      message="This screen couldn't be shown."
      action={{ label: 'Back to the feed', onPress: recover }}
    />
  );
}

export default function RootLayout() {
  const { ready, queryClient } = useStartup();
  const token = useSession(state => state.token);
  const { page } = usePalette();

  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  if (!ready) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider
        value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
      >
        <PageBanner value={token && <RollCallBanner />}>
          <Stack screenOptions={{ headerShown: false }} />
        </PageBanner>
      </ThemeProvider>
      {token && <WhileSignedIn key={token} />}
      <DialogHost />
      <ToastHost />
    </QueryClientProvider>
  );
}
