/** The peer's doing, not a fault of ours: it is told why, and its connection is closed. */
export class RtmpError extends Error {
  constructor(
    message: string,
    /** The `onStatus` code, by which encoders choose what to show. */
    readonly code = 'NetStream.Failed',
  ) {
    super(message);
  }
}
