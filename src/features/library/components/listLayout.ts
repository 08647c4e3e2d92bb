export const LIST_CONTENT_CLASS_NAME = 'w-full max-w-column self-center px-4';

/** The height of the rendered rows, in screens. */
export const LIST_WINDOW_SIZE = 7;
