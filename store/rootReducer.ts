import { combineReducers } from '@reduxjs/toolkit';
import { baseApi } from './api/baseApi';
import { cachesReducer } from './caches/cachesSlice';
import { recordsReducer } from './records/recordsSlice';
import { sessionReducer } from './session/sessionSlice';
import { preferencesReducer } from './settings/preferences';
import { userSettingsReducer } from './settings/userSettings';
import { syncReducer } from './sync/syncSlice';

export const rootReducer = combineReducers({
  session: sessionReducer,
  records: recordsReducer,
  sync: syncReducer,
  caches: cachesReducer,
  preferences: preferencesReducer,
  userSettings: userSettingsReducer,
  [baseApi.reducerPath]: baseApi.reducer,
});
