import './global.css';
import './src/lib/configureZod';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './src/App';
import { registerServiceWorker } from './src/services/serviceWorker/registerServiceWorker';

void preventAutoHideAsync();
registerRootComponent(App);
registerServiceWorker();
