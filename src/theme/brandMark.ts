/** Lento's mark: a pulse that settles under a dotted limit line. It is drawn in a square. */
export const brandMark = {
  size: 100,
  /** The corner radius of the tile behind the mark. */
  cornerRadius: 28,
  /** Stroked with round caps and joins. */
  pulse: {
    path: 'M18.5 62.5C25.5 62.5 26.5 42 33 42S41.5 75 48 75S54.5 54 60.5 54S67 62.5 81.5 62.5',
    strokeWidth: 7,
  },
  /** Filled. */
  limit: {
    path: [20.75, 30.5, 40.25, 50, 59.75, 69.5, 79.25]
      .map((centerX) => `M${centerX} 25.75a2.25 2.25 0 0 0 0 4.5a2.25 2.25 0 0 0 0 -4.5z`)
      .join(''),
    opacity: 0.55,
  },
} as const;
