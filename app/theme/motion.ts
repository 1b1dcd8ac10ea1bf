export const DURATIONS_MS = { fast: 150, normal: 250, slow: 350 } as const;
