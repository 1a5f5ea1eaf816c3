import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createHttpBackend } from './src/utils/api/createHttpBackend';
import { createPhoneDevice } from './src/utils/device/phone/createPhoneDevice';
import { createServices } from './src/utils/services/createServices';

const device = createPhoneDevice();
const services = createServices(device, createHttpBackend(device));

registerRootComponent(() => <App services={services} />);
