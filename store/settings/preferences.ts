import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { languageSchema } from '@/domain/records/fields';
import { ACCENTS, APPEARANCES } from '@/theme/colors';
import { readReplaceableValue } from '../persistence/readReplaceableValue';
import { DEVICE_KEYS } from '../persistence/storageKeys';
import { sessionEnded } from '../session/sessionActions';
import type { AppThunk, RootState } from '../types';

const preferencesSchema = z.object({
  appearance: z.enum(APPEARANCES),
  accent: z.enum(ACCENTS),
  /** Null follows the device's language. */
  language: languageSchema.nullable(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

const DEFAULT_PREFERENCES: Preferences = { appearance: 'system', accent: 'orange', language: null };

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged: (_state, action: PayloadAction<Preferences>) => action.payload,
  },
  extraReducers: (builder) => {
    // The language lasts until the app closes, so that the user can read the deletion notice.
    builder.addCase(sessionEnded, (state, action) =>
      action.payload === 'deleted' ? { ...DEFAULT_PREFERENCES, language: state.language } : state,
    );
  },
});

export const preferencesReducer = preferencesSlice.reducer;
const { preferencesChanged } = preferencesSlice.actions;

export function selectPreferences(state: RootState): Preferences {
  return state.preferences;
}

export function restorePreferences(): AppThunk {
  return async (dispatch, _getState, context) => {
    const stored = await readReplaceableValue(context, DEVICE_KEYS.preferences, preferencesSchema);
    dispatch(preferencesChanged(stored ?? DEFAULT_PREFERENCES));
  };
}

export function updatePreferences(changes: Partial<Preferences>): AppThunk {
  return (dispatch, getState, { storageMutex, persistence }) =>
    storageMutex.runExclusive(async () => {
      const preferences = { ...selectPreferences(getState()), ...changes };
      await persistence.writeValue(DEVICE_KEYS.preferences, preferences);
      dispatch(preferencesChanged(preferences));
    });
}
