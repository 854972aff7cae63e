import { useEffect, useEffectEvent } from 'react';

const FIELD_SELECTOR = 'input:not([type=checkbox]), textarea, select';
const OVERLAY_SELECTOR = 'dialog[open], :popover-open';

/**
 * Handles page-level keys, named by `KeyboardEvent.key` with a `Mod+` prefix for Control or Command.
 * Keys pressed in a field, menu or dialog are left to that element.
 */
export function useShortcuts(handlerByKey: Readonly<Record<string, () => void>>): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.defaultPrevented || event.altKey || document.querySelector(OVERLAY_SELECTOR)) return;
    if (event.target instanceof Element && event.target.closest(FIELD_SELECTOR)) return;
    const handler = handlerByKey[event.ctrlKey || event.metaKey ? `Mod+${event.key}` : event.key];
    if (!handler) return;
    event.preventDefault();
    handler();
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);
}
