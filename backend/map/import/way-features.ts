import type { Tags } from "@gratweg/core/map/tags";
import type { TileLayers } from "@gratweg/core/map/tile-layers";
import { gradeRank } from "@gratweg/core/routing/grade";
import { signedRoutes } from "@gratweg/core/routing/tags/signed-routes";
import { isSet } from "@gratweg/core/routing/tags/values";
import { readWayFacts } from "@gratweg/core/routing/tags/way-facts";
import { byTag, mapFeature, type MapFeature } from "./map-feature";

type KindFromZoom<Layer extends keyof TileLayers> = [kind: TileLayers[Layer], minZoom: number];

const roadClass = byTag<KindFromZoom<"road">>({
  motorway: ["motorway", 5],
  trunk: ["main", 7],
  primary: ["main", 7],
  secondary: ["secondary", 9],
  tertiary: ["secondary", 10],
  motorway_link: ["street", 11],
  trunk_link: ["street", 11],
  primary_link: ["street", 11],
  secondary_link: ["street", 12],
  tertiary_link: ["street", 12],
  unclassified: ["street", 11],
  residential: ["street", 12],
  living_street: ["street", 12],
  road: ["street", 12],
  pedestrian: ["service", 13],
  service: ["service", 13],
  track: ["track", 12],
  cycleway: ["footway", 13],
  footway: ["footway", 14],
  steps: ["footway", 14],
});

const waterwayClass = byTag<KindFromZoom<"waterway">>({
  river: ["river", 7],
  canal: ["stream", 11],
  stream: ["stream", 12],
  ditch: ["stream", 14],
  drain: ["stream", 14],
});

const liftClass = byTag<KindFromZoom<"transport">>({
  cable_car: ["cabin", 10],
  gondola: ["cabin", 10],
  mixed_lift: ["cabin", 10],
  chair_lift: ["chair", 11],
  drag_lift: ["drag", 13],
  "t-bar": ["drag", 13],
  "j-bar": ["drag", 13],
  platter: ["drag", 13],
});

const railZoom = byTag({ rail: 8, narrow_gauge: 9, light_rail: 11, funicular: 11 });

const TRAIL_ZOOMS = { marked: 9, markedRoad: 11, path: 12, footway: 13 };
const NAMED_STREAM_ZOOM = 11;
const CLIFF_ZOOM = 12;
const BORDER_ZOOM = 4;

const PAVEMENTS = new Set(["sidewalk", "crossing"]);
const LONG_DISTANCE_NETWORKS = new Set(["iwn", "nwn"]);

/** All that a way shows as a line. A marked route along a track is both a road and a trail. */
export function wayFeatures(tags: Tags, routes: readonly Tags[]): MapFeature[] {
  if (tags.area === "yes") return [];
  const trail = trailOf(tags, routes);
  const road = !trail || trail.properties.kind === "road" ? roadOf(tags) : undefined;
  return [trail, road, waterwayOf(tags), transportOf(tags), edgeOf(tags)].filter((feature) => feature !== undefined);
}

/** Reads the way as the router does, so that the map never shows another grade than a route along it. */
function trailOf(tags: Tags, routes: readonly Tags[]): MapFeature | undefined {
  const facts = readWayFacts(tags, routes, () => false);
  if (!facts) return undefined;
  const { way, grade, foot, hikingRoute } = facts;
  const isRoughFootway = (way === "footway" || way === "steps") && (grade !== "T1" || tags.sac_scale !== undefined);
  const isPath = way === "path" || way === "ferrata" || isRoughFootway;
  if (foot.ban && !foot.conditions?.some(({ opens }) => opens)) {
    return isPath ? mapFeature("trail", "closed", TRAIL_ZOOMS.footway) : undefined;
  }
  const properties = { grade: gradeRank(grade), name: isPath ? tags.name : undefined };
  if (way === "ferrata") return mapFeature("trail", way, TRAIL_ZOOMS[hikingRoute ? "marked" : "path"], properties);
  if (!hikingRoute) {
    const minZoom = TRAIL_ZOOMS[way === "path" ? way : "footway"];
    return isPath || grade !== "T1" ? mapFeature("trail", isPath ? "path" : "road", minZoom, properties) : undefined;
  }
  const isLong = signedRoutes(routes, "foot").some(({ network = "" }) => LONG_DISTANCE_NETWORKS.has(network));
  const minZoom = TRAIL_ZOOMS[isLong || isPath || way === "track" ? "marked" : "markedRoad"];
  return mapFeature("trail", isPath ? "path" : "road", minZoom, { ...properties, marked: true });
}

function roadOf(tags: Tags): MapFeature | undefined {
  const road = roadClass(tags.highway);
  if (!road || PAVEMENTS.has(tags.footway ?? "") || tags.service === "parking_aisle") return undefined;
  return mapFeature("road", ...road, { name: tags.name, tunnel: inTunnel(tags) });
}

function waterwayOf(tags: Tags): MapFeature | undefined {
  const waterway = waterwayClass(tags.waterway);
  if (!waterway || inTunnel(tags)) return undefined;
  const [kind, minZoom] = waterway;
  const { name } = tags;
  if (kind === "stream" && isSet(tags.intermittent)) return mapFeature("waterway", "seasonal", minZoom);
  return mapFeature("waterway", kind, name && tags.waterway === "stream" ? NAMED_STREAM_ZOOM : minZoom, { name });
}

function transportOf(tags: Tags): MapFeature | undefined {
  const lift = liftClass(tags.aerialway);
  if (lift) return mapFeature("transport", ...lift, { name: tags.name });
  const minZoom = railZoom(tags.railway);
  return minZoom && !tags.service ? mapFeature("transport", "rail", minZoom, { tunnel: inTunnel(tags) }) : undefined;
}

function edgeOf(tags: Tags): MapFeature | undefined {
  if (tags.natural === "cliff") return mapFeature("edge", "cliff", CLIFF_ZOOM);
  const isBorder = tags.boundary === "administrative" && tags.admin_level === "2";
  return isBorder ? mapFeature("edge", "border", BORDER_ZOOM) : undefined;
}

/** Culverts and archways are too short to interrupt a line for. */
function inTunnel({ tunnel }: Tags): true | undefined {
  return (isSet(tunnel) && tunnel !== "culvert" && tunnel !== "building_passage") || undefined;
}
