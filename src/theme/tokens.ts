export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };

export const radius = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 };

export const TOUCH_TARGET = 48;

export const grid = { iconShare: 0.153, marginShare: 0.07 };
