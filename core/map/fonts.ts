/** The names under which the server gives glyphs. A `text-font` names exactly one. */
export const MAP_FONTS = { regular: "Inter-Medium", bold: "Inter-Bold", italic: "Inter-Italic" } as const;
export type MapFont = (typeof MAP_FONTS)[keyof typeof MAP_FONTS];
