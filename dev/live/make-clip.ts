// `npm run clip` draws clip.flv, the loop that the stand-in encoder sends. It needs ffmpeg.
import { execFileSync } from 'node:child_process';
import sharp from 'sharp';
import { CLIP_MS, CLIP_PATH } from './clip';

const FRAMES_PER_SECOND = 20;
const FRAME_COUNT = (CLIP_MS / 1000) * FRAMES_PER_SECOND;
const RAIL_COLOURS = ['#E9B44C', '#5B8E7D', '#F2E8DA', '#3D6CB3', '#D98E8E', '#7A5C99'];

/** A dress on its hanger, hung from the origin. */
function dress(colour: string): string {
  return `
    <path d="M0 0v10l-26 14h52L0 10" fill="none" stroke="#6B4F3A" stroke-width="2.5"/>
    <path d="M-24 22l-15 22 13 7 6-8 4 31-28 86q44 16 88 0l-28-86 4-31 6 8 13-7-15-22-11-3q-13 16-26 0z" fill="${colour}"/>
    <path d="M-16 70h32l2 8h-36zM-8 84l-14 80 7 1zM8 84l14 80-7 1z" fill-opacity=".16"/>`;
}

/** A stall, at a point of the loop given as an angle. */
function stall(turn: number): string {
  const rail = RAIL_COLOURS.map((colour, index) => {
    const sway = 3 * Math.sin(turn + index);
    return `<g transform="translate(${30 + index * 60} 132) rotate(${sway}) scale(.72)">${dress(colour)}</g>`;
  });
  const width = 1.6 + 0.15 * Math.cos(2 * turn);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="360" height="640">
    <radialGradient id="wall" cy=".4" r=".7">
      <stop stop-color="#FBE9D3"/><stop offset="1" stop-color="#C99A6E"/>
    </radialGradient>
    <path d="M0 0h360v640H0z" fill="url(#wall)"/>
    <path d="M0 470h360v170H0zM0 128h360v5H0z" fill="#7C563B"/>
    ${rail.join('')}
    <ellipse cx="${180 - 22 * Math.sin(turn)}" cy="496" rx="80" ry="10" fill-opacity=".2"/>
    <path d="M180 0v178" stroke="#6B4F3A" stroke-width="2"/>
    <g transform="translate(180 176) rotate(${6 * Math.sin(turn)}) scale(${width} 1.65)">${dress('#D92D20')}</g>
  </svg>`;
}

const frames = await Promise.all(
  Array.from({ length: FRAME_COUNT }, (_, index) =>
    sharp(Buffer.from(stall((2 * Math.PI * index) / FRAME_COUNT)))
      .png()
      .toBuffer(),
  ),
);
const options = [
  `-y -v error -f image2pipe -framerate ${FRAMES_PER_SECOND} -i -`,
  // At 32 kHz an AAC frame lasts 32 ms, so whole frames fill the loop.
  `-f lavfi -i anullsrc=r=32000:cl=mono -t ${CLIP_MS / 1000} -c:a aac -b:a 8k`,
  `-c:v libx264 -preset veryslow -crf 28 -pix_fmt yuv420p -bf 0 -g ${FRAMES_PER_SECOND}`,
  '-sc_threshold 0 -map_metadata -1 -fflags +bitexact',
];
execFileSync('ffmpeg', [...options.join(' ').split(' '), CLIP_PATH], {
  input: Buffer.concat(frames),
});
