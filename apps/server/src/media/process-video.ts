import type { UploadRefusal } from '@huoyuan/contract/endpoints/media';
import type { Input, InputTrack } from 'mediabunny';

/** What both Android and iOS play. */
const VIDEO_CODECS = ['avc', 'hevc'];
const AUDIO_CODECS = ['aac', 'mp3'];

/** An hour at 60 frames a second. Copying a longer track fails. */
const MAX_PACKETS = 216_000;

/** Writers differ over whether a duration includes the last frame and the encoder's delay. */
const DURATION_SLACK_SECONDS = 0.5;

async function isPlayable(input: Input): Promise<boolean> {
  const video = await input.getPrimaryVideoTrack();
  const audio = await input.getPrimaryAudioTrack();
  return (
    VIDEO_CODECS.includes((await video?.getCodec()) ?? '') &&
    (!audio || AUDIO_CODECS.includes((await audio.getCodec()) ?? ''))
  );
}

/** A file that was cut short holds less than its header says. */
async function isWhole(input: Input): Promise<boolean> {
  const declared = (await input.getDurationFromMetadata()) ?? 0;
  return (await input.computeDuration()) >= declared - DURATION_SLACK_SECONDS;
}

/** Counted, because the library's estimate falls short when the frame rate varies, as on phones. */
async function roomForIndex(track: InputTrack): Promise<{ maximumPacketCount: number }> {
  const { packetCount } = await track.computePacketStats(MAX_PACKETS);
  return { maximumPacketCount: packetCount };
}

/** A full or failing disk is our fault, and must not be blamed on the file. */
function isSystemError(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error;
}

/**
 * Copies the picture and the sound of an MP4 or QuickTime file into a new MP4, without decoding
 * them. Tags, track names and data tracks stay behind, and with them who filmed it and where.
 */
export async function processVideo(from: string, to: string): Promise<UploadRefusal | null> {
  const bunny = await import('mediabunny');
  const input = new bunny.Input({
    source: new bunny.FilePathSource(from),
    formats: [bunny.MP4, bunny.QTFF],
  });
  try {
    if (!(await isPlayable(input))) return 'unplayableVideo';
    if (!(await isWhole(input))) return 'unreadableFile';
    const conversion = await bunny.Conversion.init({
      input,
      output: new bunny.Output({
        // The index goes first, so that playing starts before the file has loaded.
        format: new bunny.Mp4OutputFormat({ fastStart: 'reserve' }),
        target: new bunny.FilePathTarget(to),
      }),
      tracks: 'primary',
      video: roomForIndex,
      audio: roomForIndex,
      copy: { mode: 'forced', shiftTolerance: Infinity },
      tags: {},
      showWarnings: false,
    });
    if (conversion.discardedTracks.length > 0) return 'unplayableVideo';
    for (const track of conversion.output.tracks) delete track.metadata.name;
    await conversion.execute();
    return null;
  } catch (error) {
    if (isSystemError(error)) throw error;
    return 'unreadableFile';
  } finally {
    input.dispose();
  }
}
