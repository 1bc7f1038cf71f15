import { MINUTE } from '@halbeej/core/values/time';

export async function saveFile(name: string, mimeType: string, bytes: ArrayBuffer): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}

export function forgetSavedFiles(): void {
  // A browser's downloads are out of the app's reach.
}
