import type { Settings } from '@src/core/settings/settings';

export interface SettingsCardProps {
  settings: Settings;
  onChange: (patch: Partial<Settings>) => void;
}
