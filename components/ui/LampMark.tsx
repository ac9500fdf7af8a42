import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '@/src/theme';

export function LampMark({ height, postColor }: { height: number; postColor?: string }): ReactNode {
  const colors = usePalette();
  return (
    <Svg aria-hidden width={(height * 88) / 128} height={height} viewBox="0 0 88 128">
      <Circle cx={44} cy={44} r={44} fill={colors.lamp} opacity={0.14} />
      <Circle cx={44} cy={44} r={31} fill={colors.lamp} opacity={0.24} />
      <Circle cx={44} cy={44} r={19} fill={colors.lamp} />
      <Path
        d="M33 71h22M44 71v50M28 121h32"
        stroke={postColor ?? colors.text}
        strokeWidth={6.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
