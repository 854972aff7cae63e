export const PRIVACY_PROMISE = 'No advertising. No tracking. No sale of data.';

/** `icon` is an Ionicons name. */
export const PRIVACY_SECTIONS = [
  {
    icon: 'phone-portrait-outline',
    title: 'Yours, on your device',
    text: 'The app works without an account. Silkfold sends nothing until you ask for a sign-in code.',
  },
  {
    icon: 'sync-outline',
    title: 'If you sign in',
    text: 'We hold your email address, scarves, photographs and Premium purchase, only to keep your devices in step. No other collector can see them, and deleting your account removes them.',
  },
  {
    icon: 'location-outline',
    title: 'No locations in photographs',
    text: 'Location and camera details are removed from every photograph before it is saved.',
  },
  {
    icon: 'archive-outline',
    title: 'Your phone’s own backups',
    text: 'On iPhone and iPad, your collection is part of your own iCloud or computer backup. On Android it is left out of the system backup, so sign in or export a full backup before changing phones.',
  },
] as const;
