interface ExclusivePlayback {
  /** Aborts the current playback, waits until it has settled, then calls `playAudio`. */
  startPlayback(
    playAudio: (signal: AbortSignal) => Promise<void>,
  ): Promise<void>;
  /** Aborts the current playback and resolves when it has settled. */
  stopPlayback(): Promise<void>;
}

/** Serialises the use of a native output, where a stop that overtakes a pending start has no effect. */
export function createExclusivePlayback(): ExclusivePlayback {
  let abortController = new AbortController();
  let settled = Promise.resolve();
  return {
    startPlayback(playAudio) {
      abortController.abort();
      abortController = new AbortController();
      const {signal} = abortController;
      const playback = settled.then(() =>
        signal.aborted ? undefined : playAudio(signal),
      );
      // The caller receives a failure through `playback`.
      settled = playback.catch(() => {});
      return playback;
    },
    stopPlayback() {
      abortController.abort();
      return settled;
    },
  };
}
