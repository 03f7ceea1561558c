export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const radii = { control: 12, list: 16, card: 24, round: 999 } as const;

export const durationsMs = { short: 160, long: 360 } as const;

export const opacities = { pressed: 0.7, disabled: 0.4 } as const;

export const MIN_TOUCH_TARGET_DP = 48;

export const MAX_CONTENT_WIDTH_DP = 600;
