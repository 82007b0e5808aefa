import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {PrinterDevice} from '../device/DeviceServices';

export type ThemePreference = 'dark' | 'light' | 'system';
export type PaperWidthMm = 58 | 80;

/** Settings of the device, which outlive a sign-out. */
interface PreferencesState {
  theme: ThemePreference;
  printer: PrinterDevice | null;
  paperWidthMm: PaperWidthMm;
}

const initialState: PreferencesState = {
  theme: 'dark',
  printer: null,
  paperWidthMm: 80,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeSelected(state, {payload}: PayloadAction<ThemePreference>) {
      state.theme = payload;
    },
    printerSelected(state, {payload}: PayloadAction<PrinterDevice | null>) {
      state.printer = payload;
    },
    paperWidthSelected(state, {payload}: PayloadAction<PaperWidthMm>) {
      state.paperWidthMm = payload;
    },
  },
  selectors: {
    selectThemePreference: state => state.theme,
    selectPrinter: state => state.printer,
    selectPaperWidthMm: state => state.paperWidthMm,
  },
});

export const {themeSelected, printerSelected, paperWidthSelected} =
  preferencesSlice.actions;

export const {selectThemePreference, selectPrinter, selectPaperWidthMm} =
  preferencesSlice.selectors;
