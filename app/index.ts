import './global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './src/App';

void preventAutoHideAsync();
registerRootComponent(App);
