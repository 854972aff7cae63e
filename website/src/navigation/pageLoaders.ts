/** The pages that stay usable offline, because preloadPages fetches them in advance. */
const PRELOADED_PAGE_LOADERS = {
  detail: async () => (await import('../pages/detail/DetailPage')).DetailPage,
  editor: async () => (await import('../pages/editor/EditorPage')).EditorPage,
  lookbook: async () => (await import('../pages/lookbook/LookbookPage')).LookbookPage,
  deleted: async () => (await import('../pages/deleted/RecentlyDeletedPage')).RecentlyDeletedPage,
  premium: async () => (await import('../pages/premium/PremiumPage')).PremiumPage,
  statistics: async () => (await import('../pages/statistics/StatisticsPage')).StatisticsPage,
  settings: async () => (await import('../pages/settings/SettingsPage')).SettingsPage,
};

export const PAGE_LOADERS = {
  ...PRELOADED_PAGE_LOADERS,
  export: async () => (await import('../pages/export/ExportPage')).ExportPage,
  import: async () => (await import('../pages/import/ImportPage')).ImportPage,
  privacy: async () => (await import('../pages/privacy/PrivacyPage')).PrivacyPage,
  deleteAccount: async () =>
    (await import('../pages/deleteAccount/DeleteAccountPage')).DeleteAccountPage,
};

export function preloadPages(): void {
  // A browser may cache a failed import until the page is reloaded.
  if (!navigator.onLine) return;
  // A failed import is reported when its page is opened.
  void Promise.allSettled(Object.values(PRELOADED_PAGE_LOADERS).map((loadPage) => loadPage()));
}
