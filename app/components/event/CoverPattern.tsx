import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { COVER_HIGHLIGHT, COVER_SHADOW } from '@/theme/categoryColors';

const SHAPE_OPACITY = 0.11;

function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

/**
 * Paths in a 100-unit square. Highlights anchor to the top right and shadows to the bottom left,
 * so that a banner's text lies on the darker side.
 */
const PATTERNS = [
  {
    highlights: [createCirclePath(82, 12, 58), createCirclePath(82, 12, 34)],
    shadows: [createCirclePath(4, 112, 46)],
  },
  {
    highlights: ['M62 0h22L44 100H22z', 'M94 0h40L94 100H54z'],
    shadows: ['M0 0h30L0 75z'],
  },
  {
    highlights: ['M100 0v78L22 0z', 'M100 0v42L58 0z'],
    shadows: ['M0 100V52l48 48z', 'M0 100V76l24 24z'],
  },
  {
    highlights: [createCirclePath(92, 92, 48), createCirclePath(78, 12, 20)],
    shadows: [createCirclePath(0, 8, 34)],
  },
  {
    highlights: ['M20 0c10 34 52 22 80 70V0z', 'M56 0c6 18 28 12 44 36V0z'],
    shadows: ['M0 56c26 4 34 34 72 44H0z'],
  },
] as const;

export function getPatternIndex(eventId: string): number {
  const hash = Array.from(eventId).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return hash % PATTERNS.length;
}

interface ShapeLayerProps {
  paths: readonly string[];
  color: string;
  anchor: 'xMaxYMin' | 'xMinYMax';
}

function ShapeLayer({ paths, color, anchor }: ShapeLayerProps): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio={`${anchor} meet`}
      style={StyleSheet.absoluteFill}
    >
      {paths.map((path) => (
        <Path key={path} d={path} fill={color} fillOpacity={SHAPE_OPACITY} />
      ))}
    </Svg>
  );
}

export function CoverPattern({ eventId }: { eventId: string }): ReactElement {
  const { highlights, shadows } = PATTERNS[getPatternIndex(eventId)] ?? PATTERNS[0];
  return (
    <>
      <ShapeLayer paths={highlights} color={COVER_HIGHLIGHT} anchor="xMaxYMin" />
      <ShapeLayer paths={shadows} color={COVER_SHADOW} anchor="xMinYMax" />
    </>
  );
}
