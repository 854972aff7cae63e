// Safari starts reading the URL only after the user has allowed the download.
const URL_LIFETIME_MS = 60_000;

export function downloadFile(fileName: string, content: Blob): void {
  const url = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(url), URL_LIFETIME_MS);
}
