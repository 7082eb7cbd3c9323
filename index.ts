import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './App';
import { startStore } from './src/store/start';
import { loadFonts } from './src/theme/fonts';

// Both are under way before React starts. A missing font must not stop the app.
const started = Promise.allSettled([startStore(), loadFonts()]);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { started }));
