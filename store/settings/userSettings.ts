import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { z } from 'zod';
import { type Coordinates, coordinatesSchema } from '@/domain/records/fields';
import { HELP_TOPICS } from '@/domain/records/helpRequest';
import { parseInput } from '../parseInput';
import { getUserKeys } from '../persistence/storageKeys';
import { requireSession, runInSession } from '../session/currentSession';
import { sessionEnded, sessionStarted } from '../session/sessionActions';
import type { AppThunk, RootState } from '../types';

const helpDraftSchema = z.object({
  /** Sent as the request's id, so that a retry creates no second request. */
  id: z.string(),
  topic: z.enum(HELP_TOPICS).nullable(),
  workplaceId: z.string().nullable(),
  body: z.string(),
  shareData: z.boolean(),
});
export type HelpDraft = z.infer<typeof helpDraftSchema>;

/** One user's values that never leave the phone. */
export const userSettingsSchema = z.object({
  position: coordinatesSchema.nullable(),
  isReminderEnabled: z.boolean(),
  hasAskedReminderPermission: z.boolean(),
  helpDraft: helpDraftSchema.nullable(),
});
export type UserSettings = z.infer<typeof userSettingsSchema>;

export const DEFAULT_USER_SETTINGS: UserSettings = {
  position: null,
  isReminderEnabled: true,
  hasAskedReminderPermission: false,
  helpDraft: null,
};

const userSettingsSlice = createSlice({
  name: 'userSettings',
  initialState: DEFAULT_USER_SETTINGS,
  reducers: {
    userSettingsChanged: (_state, action: PayloadAction<UserSettings>) => action.payload,
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (_state, action) => action.payload.settings)
      .addCase(sessionEnded, () => DEFAULT_USER_SETTINGS);
  },
});

export const userSettingsReducer = userSettingsSlice.reducer;
const { userSettingsChanged } = userSettingsSlice.actions;

export function selectPosition(state: RootState): Coordinates | null {
  return state.userSettings.position;
}

export function selectIsReminderEnabled(state: RootState): boolean {
  return state.userSettings.isReminderEnabled;
}

export function selectHasAskedReminderPermission(state: RootState): boolean {
  return state.userSettings.hasAskedReminderPermission;
}

export function selectHelpDraft(state: RootState): HelpDraft | null {
  return state.userSettings.helpDraft;
}

export function updateUserSettings(changes: Partial<UserSettings>): AppThunk {
  return async (dispatch, getState, context) => {
    const session = requireSession(context);
    await runInSession(context, session, async () => {
      const current = getState().userSettings;
      const settings = parseInput(userSettingsSchema, { ...current, ...changes });
      await context.persistence.writeValue(getUserKeys(session.userId).settings, settings);
      dispatch(userSettingsChanged(copyWithStructuralSharing(current, settings)));
    });
  };
}
