export const motion = {
  pressScale: 0.98,
  pressOpacity: 0.75,
  pressSpring: { damping: 18, stiffness: 320, mass: 0.6 },
  entranceOffset: 10,
  entranceDurationMs: 320,
  sheetDurationMs: 240,
  ringDurationMs: 800,
  skeletonDurationMs: 900,
} as const;
