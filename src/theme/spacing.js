export const spacing = { tiny: 4, small: 8, compact: 12, regular: 16, large: 24, huge: 32 };

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;
