export const SETTING_LABELS = {
  defaultView: 'Default view',
  defaultCurrency: 'Default currency',
  appearance: 'Appearance',
} as const;

export const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;
