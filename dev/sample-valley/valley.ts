import { INNS } from "./landmarks/huts";
import { VIEWPOINTS } from "./landmarks/summits";
import { VILLAGES } from "./landmarks/villages";
import { densify } from "./lines";
import { placeBuildings } from "./map/buildings";
import { coverLand, type Clearing } from "./map/cover";
import { addBridges, joinAtCrossings } from "./map/crossings";
import type { ValleyMap } from "./map/osm-elements";
import { placePoints } from "./map/points";
import { Segments } from "./map/segments";
import { riverbanks, traceStreams } from "./map/streams";
import type { Grid } from "./terrain/grid";
import { shapeLand } from "./terrain/land";
import { growFarmLanes } from "./ways/farm-lanes";
import { Network } from "./ways/network";
import { ROADS, TRACKS } from "./ways/roads";
import { growStreets, radiusOf } from "./ways/streets";
import { TRAILS } from "./ways/trails";
import { LIFTS, RAILWAY } from "./ways/transport";
import type { Way } from "./ways/way";
import { PISTES } from "./ways/winter";

export interface Valley {
  heights: Grid;
  map: ValleyMap;
}

/** Makes the same valley every time, in the order in which a real one comes about. */
export function generateValley(): Valley {
  const land = shapeLand();
  const streams = traceStreams(land);
  const waters = [...streams, ...riverbanks(streams)];
  const rivers = new Segments(streams.filter(({ tags }) => tags.name));

  const network = new Network(land);
  for (const plan of ROADS) network.add(plan);
  for (const village of Object.values(VILLAGES)) growStreets(village, network, land, rivers);
  for (const plan of TRACKS) network.add(plan);
  const farms = growFarmLanes(network, land);
  for (const plan of TRAILS) network.add(plan);
  const pistes = PISTES.map(({ course, build, tags }) => ({ line: network.trace(course, build), tags }));
  network.gradeTerrain();

  const ways = addBridges(joinAtCrossings([...network.ways, ...RAILWAY]), rivers);
  const buildings = placeBuildings(land, ways, waters, farms);
  const houses = buildings.filter(({ tags }) => tags.building === "house").map(({ centre }) => centre);

  return {
    heights: land.heights,
    map: {
      points: placePoints(land, ways, streams),
      ways: [...ways, ...LIFTS, ...pistes, ...waters, ...buildings],
      areas: coverLand(land, houses, clearings(pistes)),
    },
  };
}

function clearings(pistes: Way[]): Clearing[] {
  return [
    ...Object.values(VILLAGES).map((village) => ({ ...village, radiusM: 750 + radiusOf(village) })),
    ...Object.values(INNS).map((inn) => ({ ...inn, radiusM: 560 })),
    ...Object.values(VIEWPOINTS).map((viewpoint) => ({ ...viewpoint, radiusM: 130 })),
    ...pistes
      .filter(({ tags }) => tags["piste:type"] === "downhill")
      .flatMap(({ line }) => densify(line, 20))
      .map((spot) => ({ ...spot, radiusM: 110 })),
  ];
}
