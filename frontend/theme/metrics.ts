export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { sm: 6, md: 10, lg: 14, xl: 20, full: 999 } as const;
export const durations = { fast: 150, normal: 250, slow: 350 } as const;
export const iconSizes = { xs: 12, sm: 16, md: 18, lg: 22, xl: 40 } as const;

export const GUTTER = spacing.lg;
export const TOUCH_TARGET = 44;
