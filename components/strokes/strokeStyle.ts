import type { StrokeRole } from '../../common/guide';

const OPACITY = { construction: 0.55, line: 1, shade: 0.8 };

/** Construction lines are dashed and faint, and hatching is a little lighter than outlines. */
export const getStrokeStyle = (role: StrokeRole, colour: string, width: number, opacity = 1) =>
  ({
    fill: 'none',
    stroke: colour,
    strokeWidth: width,
    strokeOpacity: OPACITY[role] * opacity,
    strokeDasharray: role === 'construction' ? [width * 4, width * 4] : undefined,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  }) as const;
