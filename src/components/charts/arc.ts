interface ArcOptions {
  /** The side of the square that the circle fills, stroke included. */
  size: number;
  strokeWidth: number;
  /** Degrees clockwise from the top. */
  startDeg: number;
  endDeg: number;
}

/** Returns the SVG props of a circular arc with round ends, and its length for dash offsets. */
export function createArc({ size, strokeWidth, startDeg, endDeg }: ArcOptions) {
  const radius = (size - strokeWidth) / 2;
  const sweepDeg = endDeg - startDeg;
  const largeArcFlag = sweepDeg > 180 ? 1 : 0;

  function formatPoint(angleDeg: number): string {
    const angleRad = (angleDeg * Math.PI) / 180;
    return `${size / 2 + radius * Math.sin(angleRad)} ${size / 2 - radius * Math.cos(angleRad)}`;
  }

  return {
    length: (radius * sweepDeg * Math.PI) / 180,
    pathProps: {
      d: `M ${formatPoint(startDeg)} A ${radius} ${radius} 0 ${largeArcFlag} 1 ${formatPoint(endDeg)}`,
      fill: 'none',
      strokeWidth,
      strokeLinecap: 'round',
    } as const,
  };
}
