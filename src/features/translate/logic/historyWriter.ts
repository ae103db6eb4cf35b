import {getHistoryStore} from '@features/history';
import type {Services} from '@core/services';
import type {Direction} from '@core/text';

/** Keyboards separate the syllables of a pinyin composition with a space, U+2006 or an apostrophe. */
const UNFINISHED_PINYIN = /[a-z'\s]+$/;

/** Saves every result, and keeps one history row for a sentence that is typed with pauses. */
export interface HistoryWriter {
  /** Returns the ID of the history record. */
  saveResult(direction: Direction, source: string, target: string): string;
  /** Makes the last row permanent, so that the next result starts a new one. */
  commitRow(): void;
}

function isExtension(text: string, previousText: string): boolean {
  return text.startsWith(
    previousText.replace(UNFINISHED_PINYIN, '') || previousText,
  );
}

export function createHistoryWriter(services: Services): HistoryWriter {
  let replaceableRow: {id: string; source: string} | undefined;
  return {
    saveResult(direction, source, target) {
      const history = getHistoryStore(services).getState();
      const id = history.addTranslation({
        direction,
        source,
        target,
        mode: 'text',
      });
      if (replaceableRow && isExtension(source, replaceableRow.source)) {
        history.deleteTranslation(replaceableRow.id);
      }
      replaceableRow = {id, source};
      return id;
    },
    commitRow() {
      replaceableRow = undefined;
    },
  };
}
