// The development entry: the same app, with the test logins and the push fake handed in.

import '@expo/metro-runtime';
import { ExpoRoot } from 'expo-router';
import { renderRootComponent } from 'expo-router/build/renderRootComponent';
import { PartsContext, type AppParts } from '@/lib/parts';
import { connectSocket } from '@/services/socket.service';
import { createFakePush } from './app/fake-push';
import { TestLoginChooser } from './app/TestLoginChooser';

const parts: AppParts = {
  SignInControl: TestLoginChooser,
  pushGateway: createFakePush(),
  connectLive: connectSocket,
};
const routes = require.context('../src/app');

renderRootComponent(() => (
  <PartsContext value={parts}>
    <ExpoRoot context={routes} />
  </PartsContext>
));
