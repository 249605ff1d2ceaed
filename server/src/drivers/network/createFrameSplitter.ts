/** The length of the frame at the start of `bytes`, or undefined until its header has arrived. */
export type FrameLengthReader = (bytes: Buffer) => number | undefined;

/** TCP may split and join frames. The returned function takes each chunk, and gives the frames that it completes. */
export function createFrameSplitter(getFrameLength: FrameLengthReader): (chunk: Buffer) => Buffer[] {
  let pendingBytes = Buffer.alloc(0);
  return (chunk) => {
    pendingBytes = Buffer.concat([pendingBytes, chunk]);
    const frames: Buffer[] = [];
    for (;;) {
      const length = getFrameLength(pendingBytes);
      if (length === undefined || pendingBytes.length < length) return frames;
      if (length === 0) throw new RangeError('The frame length is 0');
      frames.push(pendingBytes.subarray(0, length));
      pendingBytes = pendingBytes.subarray(length);
    }
  };
}
