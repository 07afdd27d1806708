import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { aircraftSlice } from '../aircraft/aircraftSlice';
import { alertsSlice } from '../alerts/alertsSlice';
import { billingSlice } from '../billing/billingSlice';
import { conditionsSlice } from '../conditions/conditionsSlice';
import { datasetUpdatesSlice } from '../dataset/datasetUpdatesSlice';
import { fluidsSlice } from '../fluids/fluidsSlice';
import { decodeHistorySlice } from '../runwayReport/history/decodeHistorySlice';
import type { Services } from '../Services';
import { settingsSlice } from '../settings/settingsSlice';
import { createOrderedStorage, type OrderedStorage } from '../storage/createOrderedStorage';
import { storageSlice } from '../storage/storageSlice';
import { logSlice } from '../timer/log/logSlice';
import { timerSlice } from '../timer/timerSlice';

const rootReducer = combineSlices(
  aircraftSlice,
  alertsSlice,
  billingSlice,
  conditionsSlice,
  datasetUpdatesSlice,
  decodeHistorySlice,
  fluidsSlice,
  logSlice,
  settingsSlice,
  storageSlice,
  timerSlice,
);

type ThunkServices = Omit<Services, 'storage'> & { storage: OrderedStorage };

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;

export function createAppStore(services: Services): AppStore {
  const extraArgument: ThunkServices = { ...services, storage: createOrderedStorage(services.storage) };
  return configureStore({
    reducer: rootReducer,
    // Both checks walk the whole state on each action, and the state can hold a dataset and long lists.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
  });
}
