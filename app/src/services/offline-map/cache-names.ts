export const APP_SCOPE = "/app/";
export const APP_CACHE = "app";
export const VIEWED_MAP_CACHE = "map-viewed";
export const AREA_CACHE_PREFIX = "map-area-";
