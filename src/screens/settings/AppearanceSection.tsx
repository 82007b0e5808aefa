import type {ReactElement} from 'react';

import type {Option} from '../../components/options';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SettingsRow, SettingsSection} from '../../components/SettingsSection';
import {
  selectThemePreference,
  type ThemePreference,
  themeSelected,
} from '../../features/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';

const THEME_OPTIONS: Option<ThemePreference>[] = [
  {value: 'dark', label: 'Dark', icon: 'moon-outline'},
  {value: 'light', label: 'Light', icon: 'sunny-outline'},
  {value: 'system', label: 'System', icon: 'contrast-outline'},
];

export function AppearanceSection(): ReactElement {
  const dispatch = useAppDispatch();
  const theme = useAppSelector(selectThemePreference);
  return (
    <SettingsSection title="Appearance">
      <SettingsRow
        icon="color-palette-outline"
        title="Theme"
        description="Applies to this device only.">
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={value => dispatch(themeSelected(value))}
        />
      </SettingsRow>
    </SettingsSection>
  );
}
