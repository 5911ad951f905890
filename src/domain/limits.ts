export const MAX_BOARD_NAME_LENGTH = 60;
export const MAX_ELEMENT_COUNT = 3000;
export const MAX_HISTORY_LENGTH = 100;

/** In board units. Default sizes treat one unit as one centimetre. */
export const MIN_ELEMENT_SIDE = 10;
export const MAX_ELEMENT_SIDE = 10_000;

export const MIN_ZOOM = 0.05;
export const MAX_ZOOM = 8;

export const MAX_STORED_IMAGE_SIDE_PIXELS = 4096;
export const MAX_SOURCE_IMAGE_MEGAPIXELS = 250;
export const MAX_SOURCE_IMAGE_MEGABYTES = 100;

export const MAX_ROOM_NAME_LENGTH = 40;
export const MIN_VERTEX_COUNT = 3;
export const MAX_VERTEX_COUNT = 100;

export const MAX_NOTE_LENGTH = 500;
export const MIN_FONT_SIZE = 10;
export const MAX_FONT_SIZE = 48;

export const MAX_PRODUCT_NAME_LENGTH = 100;
export const MAX_BRAND_LENGTH = 80;
export const MAX_PRICE_MAJOR = 99_999_999;
export const MIN_QUANTITY = 1;
export const MAX_QUANTITY = 99;

export const MAX_LABEL_NAME_LENGTH = 30;
export const MAX_LABEL_COUNT = 30;
