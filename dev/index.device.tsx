import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativeServices } from '../src/services/createNativeServices';
import type { Services } from '../src/services/Services';
import { createFakeServices } from './fakes/createFakeServices';

const nativeServices = createNativeServices();
const fakeServices = createFakeServices({ baseClock: nativeServices.clock, textsByKey: {} });

/** A debug build has no store products, so the store is a fake. Everything else is the device's own. */
const services: Services = { ...nativeServices, billing: fakeServices.billing };

function Root(): ReactElement {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
