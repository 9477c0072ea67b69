// The production entry: hands the app the real sign-in, push gateway and socket.

import '@expo/metro-runtime';
import { ExpoRoot } from 'expo-router';
import { renderRootComponent } from 'expo-router/build/renderRootComponent';
import { CollegeSignIn } from '@/components/entry/CollegeSignIn';
import { PartsContext, type AppParts } from '@/lib/parts';
import { loadRoutesAhead, routes } from '@/lib/routes';
import { pushGateway } from '@/services/push.service';
import { keepShellOffline } from '@/services/shell.service';
import { connectSocket } from '@/services/socket.service';

const parts: AppParts = { SignInControl: CollegeSignIn, pushGateway, connectLive: connectSocket };

keepShellOffline();
loadRoutesAhead();

renderRootComponent(() => (
  <PartsContext value={parts}>
    <ExpoRoot context={routes} />
  </PartsContext>
));
