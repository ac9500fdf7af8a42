import { CARD_PX } from '@lamppost/core';
import type { VideoFacts } from './probe';

const MAX_FRAMES_PER_S = 30;
const HDR_TRANSFERS = { hlg: 'arib-std-b67', pq: 'smpte2084' };
/** How bright a sheet of white paper is in HDR video, by ITU-R BT.2408. */
const WHITE_NITS = 203;
const PEAK_NITS = 1000;
const DISPLAY_GAMMA = 2.4;
const KNEE = 0.8;

// Brings white to where standard video has it, and squeezes only what lies above the knee. As a
// lookup table this is nearly free, while ffmpeg's `tonemap` adds a third to the whole rendering.
const LEVEL = `val/maxval*${(PEAK_NITS / WHITE_NITS) ** (1 / DISPLAY_GAMMA)}`;
const SQUEEZED = `${KNEE}+(1-${KNEE})*tanh((${LEVEL}-${KNEE})/(1-${KNEE}))`;
const TONE_CURVE = `'maxval*if(lt(${LEVEL},${KNEE}),${LEVEL},${SQUEEZED})'`;

const { width, height } = CARD_PX;

export const frameRateOf = ({ framesPerS }: VideoFacts): number =>
  framesPerS >= 1 ? Math.min(framesPerS, MAX_FRAMES_PER_S) : MAX_FRAMES_PER_S;

/** Scales to the card's size, and ends in BT.709. */
function toStandardColors({ colors }: VideoFacts): string[] {
  if (colors !== 'hlg' && colors !== 'pq') {
    return [
      `scale=${width}:${height}:in_color_matrix=${colors}:out_color_matrix=bt709:out_range=tv`,
    ];
  }
  const from = `tin=${HDR_TRANSFERS[colors]}:min=bt2020nc:pin=bt2020`;
  return [
    `zscale=${width}:${height}:${from}:t=bt709:p=bt709:npl=${PEAK_NITS}`,
    'format=gbrp10le',
    `lutrgb=r=${TONE_CURVE}:g=${TONE_CURVE}:b=${TONE_CURVE}`,
    'zscale=m=bt709:r=tv',
  ];
}

/** From the video as input 0 and the overlay as input 1, to `[card]` and its first frame, `[poster]`. */
export function filterGraphOf(facts: VideoFacts): string {
  // ffmpeg has turned the picture upright by now. What is dropped goes first, to spare the rest.
  const backdrop = [
    `fps=${frameRateOf(facts)}`,
    `crop='min(iw,ih*${width}/${height}/sar)':'min(ih,iw*sar*${height}/${width})'`,
    ...toStandardColors(facts),
    'format=yuv420p',
    'setsar=1',
    'sidedata=delete',
  ];
  return [
    `[0:${facts.videoStream}]${backdrop.join()}[backdrop]`,
    '[1:v]scale=out_color_matrix=bt709:out_range=tv,format=yuva420p[stats]',
    '[backdrop][stats]overlay,split[card][copy]',
    '[copy]trim=end_frame=1,scale=iw/2:ih/2:in_color_matrix=bt709,format=rgb24[poster]',
  ].join(';');
}
