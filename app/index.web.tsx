import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { loadOnFirstCall } from './src/utils/api/loadOnFirstCall';
import { createBrowserDevice } from './src/utils/device/browser/createBrowserDevice';
import { createServices } from './src/utils/services/createServices';

const device = createBrowserDevice();
const backend = loadOnFirstCall(async () => {
  const { createHttpBackend } = await import('./src/utils/api/createHttpBackend');
  return createHttpBackend(device);
});
const services = createServices(device, backend);

registerRootComponent(() => <App services={services} />);
