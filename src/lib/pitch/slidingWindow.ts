interface SlidingWindow {
  /** Appends `samples`, and calls `onBlock` after each completed block. `block` is reused. */
  appendSamples(samples: Float32Array, onBlock: (block: Float32Array) => void): void;
  /** Returns a view of the latest `blockCount` completed blocks. */
  getLatestBlocks(blockCount: number): Float32Array;
}

/** Regroups buffers of any length into blocks, and retains the latest `maximumBlockCount`. */
export function createSlidingWindow(blockLength: number, maximumBlockCount: number): SlidingWindow {
  const history = new Float32Array(blockLength * maximumBlockCount);
  const block = new Float32Array(blockLength);
  let filledLength = 0;

  function appendSamples(samples: Float32Array, onBlock: (block: Float32Array) => void): void {
    const { length } = samples;
    for (let index = 0; index < length; index++) {
      block[filledLength++] = samples[index];
      if (filledLength < blockLength) continue;
      filledLength = 0;
      history.set(history.subarray(blockLength));
      history.set(block, history.length - blockLength);
      onBlock(block);
    }
  }

  function getLatestBlocks(blockCount: number): Float32Array {
    return history.subarray(history.length - blockCount * blockLength);
  }

  return { appendSamples, getLatestBlocks };
}
