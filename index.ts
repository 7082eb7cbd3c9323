import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './App';
import { Navigation } from './src/navigation/Navigation';
import { startStore } from './src/store/start';
import { loadFonts } from './src/theme/fonts';

// The database opens on its own thread, once this one has paused for it. The
// fonts and the navigator's code load meanwhile.
const meanwhile = async (): Promise<unknown> => {
  await new Promise((resolve) => setTimeout(resolve));
  return Promise.all([loadFonts(), Promise.resolve(Navigation)]);
};

// A missing font must not stop the app.
const started = Promise.allSettled([startStore(), meanwhile()]);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { started }));
