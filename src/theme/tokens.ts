export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 28, full: 999 } as const;

export const touchTarget = { standard: 48, ringing: 56 } as const;

/** Below this height, decoration gives way to controls. */
export const MIN_TALL_WINDOW_HEIGHT = 720;
