import type {SystemShare} from '@core/services';

import {readFile} from './browserFileSystem';

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
}

/** A desktop browser has no share sheet, so the shared item is downloaded. */
export const browserShare: SystemShare = {
  shareText: async text => downloadFile(new File([text], 'champa.txt')),
  shareFile: async path => downloadFile(await readFile(path)),
};
