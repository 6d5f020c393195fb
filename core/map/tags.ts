/** The tags of an OpenStreetMap element. */
export type Tags = Readonly<Record<string, string | undefined>>;

/** OpenStreetMap's own limit, which a file need not keep. */
export const MAX_TAG_LENGTH = 255;
