import type { EncoderFault } from '@huoyuan/contract/endpoints/live';
import { RtmpError } from '../rtmp/rtmp-error';

/** A stream that only a change in the encoder's settings can mend. Go Live shows the fault. */
export class UnusableStream extends RtmpError {
  constructor(readonly fault: EncoderFault) {
    super(describe(fault));
  }
}

function describe(fault: EncoderFault): string {
  switch (fault.kind) {
    case 'unsupportedCodec':
      return `${fault.codec} is not supported: send H.264 video and AAC audio`;
    case 'keyframesTooRare':
      return 'Keyframes are too far apart: send one every second';
    case 'damaged':
      return 'The audio or video is damaged';
  }
}
