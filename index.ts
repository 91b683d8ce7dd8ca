import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/appServices';

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
