export const PREMIUM_PRODUCT_NAME = 'Silkfold Premium';
export const PREMIUM_HEADLINE = 'Every scarf,\nalways on view';

/** `icon` is an Ionicons name. */
export const PREMIUM_BENEFITS = [
  {
    icon: 'infinite-outline',
    title: 'Your whole collection',
    text: 'No ten-scarf limit, on any device',
  },
  {
    icon: 'stats-chart-outline',
    title: 'Statistics',
    text: 'Spend, designers, seasons and decades',
  },
  {
    icon: 'document-text-outline',
    title: 'PDF, CSV and full backup',
    text: 'For your insurer, or for safe keeping',
  },
] as const;

export const LOCKED_SCARF_TEXT = {
  title: 'This scarf is beyond your first ten',
  message:
    'It is safe in your collection. The free version shows the first ten in the order you choose; Premium shows them all.',
} as const;
