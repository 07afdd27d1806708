import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativeServices } from '../src/services/createNativeServices';
import type { Services } from '../src/services/Services';
import { createFakeBillingService } from './fakes/createFakeBillingService';
import { createDefaultSwitches } from './fakes/fakeSwitches';

const nativeServices = createNativeServices();
const billing = createFakeBillingService(
  createDefaultSwitches(),
  nativeServices.clock,
  nativeServices.storage,
);

/** A debug build has no store products, so the store is a fake. Everything else is the device's own. */
const services: Services = { ...nativeServices, billing };

function Root(): ReactElement {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
