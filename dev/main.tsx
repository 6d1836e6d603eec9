import { AxiosError } from 'axios';
import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import { Provider } from 'react-redux';
import { App } from '../src/app';
import { createRuntime } from '../src/runtime';
import { Panel } from './preview/panel';
import { Device } from './stand-ins/device';
import { createStandInServices } from './stand-ins/services';

// BottomSheetTextInput calls this function, which react-native-web lacks.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement,
});

const device = new Device();
const services = createStandInServices(device);
const runtime = createRuntime(services, { apiUrl: `${location.origin}/api` });

runtime.apiClient.interceptors.request.use(request => {
  if (!device.state.isOnline) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
  }
  return request;
});

device.onUpdate(['isForeground'], () =>
  document.body.classList.toggle('background', !device.state.isForeground),
);

// For Playwright and the browser console. Outside a frame, `parent` is this window.
parent.device = device;

createRoot(document.getElementById('root')!).render(
  <App runtime={runtime} services={services} />,
);

const panelElement = parent.document.getElementById('panel');
if (panelElement) {
  panelElement.replaceChildren();
  createRoot(panelElement).render(
    <Provider store={runtime.store}>
      <Panel device={device} />
    </Provider>,
  );
}
