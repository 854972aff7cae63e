import type { AppEvents } from '@silkfold/core/services';

export const browserAppEvents: AppEvents = {
  subscribeToResume(listener) {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener('focus', () => listener(), options);
    window.addEventListener('online', () => listener(), options);
    // A phone's browser can show a tab again without focusing it.
    document.addEventListener(
      'visibilitychange',
      () => {
        if (!document.hidden && !document.hasFocus()) listener();
      },
      options,
    );
    return () => controller.abort();
  },
};
