import { useEffect, useEffectEvent, useState } from 'react';

/** Calls `onFiles` with the files dropped or pasted anywhere on the page. Returns whether files are being dragged over it. */
export function useFileTransfer(onFiles: (files: File[]) => void): boolean {
  // dragenter and dragleave fire for every element crossed, so they are counted.
  const [dragDepth, setDragDepth] = useState(0);

  const handleDrag = useEffectEvent((event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    // By default the browser would open the dropped file in place of the form.
    event.preventDefault();
    if (event.type === 'dragenter') setDragDepth((depth) => depth + 1);
    if (event.type === 'dragleave') setDragDepth((depth) => Math.max(0, depth - 1));
    if (event.type === 'drop') {
      setDragDepth(0);
      onFiles([...event.dataTransfer.files]);
    }
  });

  const handlePaste = useEffectEvent((event: ClipboardEvent) => {
    const { clipboardData, target } = event;
    if (!clipboardData?.files.length) return;
    // Word and Excel copy text together with a picture of it, and a field should receive the text.
    const isInField = target instanceof Element && target.matches('input, textarea');
    if (isInField && clipboardData.types.includes('text/plain')) return;
    event.preventDefault();
    onFiles([...clipboardData.files]);
  });

  useEffect(() => {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    for (const type of ['dragenter', 'dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(type, (event) => handleDrag(event), options);
    }
    document.addEventListener('paste', (event) => handlePaste(event), options);
    return () => controller.abort();
  }, []);

  return dragDepth > 0;
}
