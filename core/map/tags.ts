/** The tags of an OpenStreetMap element. */
export type Tags = Readonly<Record<string, string | undefined>>;
