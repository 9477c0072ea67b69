// The root: providers, the navigator, and what shows above every screen.

import '@/lib/intl';
import { QueryClientProvider } from '@tanstack/react-query';
import { DefaultTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { useEffect } from 'react';
import { AppBreakdown, ScreenBreakdown } from '@/components/navigation/Breakdown';
import { WhileSignedIn } from '@/components/navigation/WhileSignedIn';
import { RollCallBanner } from '@/components/roll-call/RollCallBanner';
import { DialogHost, PageBanner, ToastHost } from '@/components/ui';
import { useStartup } from '@/hooks/useStartup';
import { useSession } from '@/store/session.store';
import { usePalette } from '@/theme';

void SplashScreen.preventAutoHideAsync();

export const ErrorBoundary = AppBreakdown;
export const unstable_settings = { screenErrorBoundary: ScreenBreakdown };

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
