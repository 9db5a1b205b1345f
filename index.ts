import './global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createDeviceServices } from '@/services/device/createDeviceServices';

import { App } from './app/App';

// App hides the splash screen once the diary and its lock state are known.
void preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
