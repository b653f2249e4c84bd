import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '../models/common.model';
import type {ThemeMode} from '../utils/theme';

interface SessionState {
  language: Language;
  themeMode: ThemeMode;
}

const initialState: SessionState = {language: 'id', themeMode: 'system'};

/** The phone's display preferences, which outlive a sign-out. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setLanguage(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
    setThemeMode(state, action: PayloadAction<ThemeMode>) {
      state.themeMode = action.payload;
    },
  },
  selectors: {
    selectLanguage: state => state.language,
    selectThemeMode: state => state.themeMode,
  },
});

export const {setLanguage, setThemeMode} = sessionSlice.actions;
export const {selectLanguage, selectThemeMode} = sessionSlice.selectors;
