// Browsers bring the whole of Intl themselves.
export {};
