import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createHttpBackend } from './src/utils/api/createHttpBackend';
import { createBrowserDevice } from './src/utils/device/browser/createBrowserDevice';
import { createServices } from './src/utils/services/createServices';

const device = createBrowserDevice();
const services = createServices(device, createHttpBackend(device));

registerRootComponent(() => <App services={services} />);
