export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const radius = { chip: 8, card: 14, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 48, control: 54, driveControl: 64 };

/** `boxShadow` renders on both iOS and Android. */
export const shadows = {
  button: '0 6px 14px rgba(14, 123, 176, 0.25)',
  floating: '0 4px 16px rgba(15, 23, 42, 0.18)',
};

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.5;
