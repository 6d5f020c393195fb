import { readFileSync } from "node:fs";
import { join } from "node:path";
import { writeGeoTiff } from "@gratweg/dev/formats/geotiff";
import { frameBlob, writeOsmPbf } from "@gratweg/dev/formats/osm-pbf";
import { encodeMessage, encodeNodes, encodeRelations, encodeWays } from "@gratweg/dev/formats/osm-pbf-blocks";
import { bulletinFile, forecastFile, regionsFile } from "../../support/condition-files";
import { TRAILHEAD } from "../../support/made-activities";
import { scratchFolder } from "../../support/scratch-folder";
import { at } from "../../support/tiny-region";
import { zipOf } from "../../support/zip-of";

export const IMPORTED_AT = new Date("2027-02-17T09:00:00Z");

async function written(write, contents) {
  const path = join(scratchFolder(), "file");
  await write(path, contents);
  return readFileSync(path);
}

function geoTiff(values) {
  const grid = { width: 8, height: 8, west: 9.56, north: 47.14, stepX: 0.01, stepY: 0.01 };
  return written(writeGeoTiff, { ...grid, values });
}

/** Its blocks are not compressed, so that no checksum stops the damage before the reader. */
async function rawExtract() {
  const node = (id, east, north, tags) => ({ id, ...at(east, north, TRAILHEAD), tags });
  const blocks = [
    encodeNodes([node(1, 0, 0), node(2, 600, 0), node(3, 600, 800, { natural: "peak", name: "Horn", ele: "1800" })]),
    encodeWays([{ id: 1, nodeIds: [1, 2, 3, 1], tags: { highway: "path", name: "Steig" } }]),
    encodeRelations([
      { id: 1, tags: { type: "multipolygon", landuse: "forest" }, members: [{ type: "way", id: 1, role: "outer" }] },
    ]),
  ];
  const blobs = blocks.map((block) => encodeMessage((pbf) => pbf.writeBytesField(1, block)));
  return Buffer.concat([await written(writeOsmPbf, { nodes: [] }), ...blobs.map((blob) => frameBlob("OSMData", blob))]);
}

const TIMETABLE = `#agency
agency_id,agency_name,agency_timezone,agency_phone
a,Talbus,Europe/Vienna,+43 1 234
#feed_info
feed_publisher_name,feed_start_date,feed_end_date
Talbus,20270101,20271231
#calendar
service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
s,1,1,1,1,1,1,0,20270101,20271231
#calendar_dates
service_id,date,exception_type
s,20270501,2
s,20270502,1
#stops
stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station
P,Post,47.1,9.55,1,
A,Post,47.1,9.55,0,P
B,Kirche,47.11,9.58,0,
C,Alm,47.12,9.61,0,
#routes
route_id,agency_id,route_short_name,route_type
r,a,7,3
#trips
trip_id,route_id,service_id,block_id,shape_id
up,r,s,b,l
down,r,s,b,
#stop_times
trip_id,stop_id,stop_sequence,arrival_time,departure_time,pickup_type,shape_dist_traveled
up,A,1,08:00:00,08:00:00,0,0
up,B,2,,,2,2.5
up,C,3,08:30:00,08:30:00,1,5
down,C,1,24:40:00,24:40:00,0,
down,A,2,25:10:00,25:10:00,0,
#frequencies
trip_id,start_time,end_time,headway_secs,exact_times
up,08:00:00,12:00:00,1800,1
#transfers
from_stop_id,to_stop_id,transfer_type,min_transfer_time
B,C,2,300
#shapes
shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence
l,47.1,9.55,1
l,47.12,9.61,2
`;

function zipTables(text) {
  const tables = [...text.toString("latin1").matchAll(/#(\w+)\n([^#]*)/g)];
  return zipOf(Object.fromEntries(tables.map(([, name, rows]) => [`${name}.txt`, Buffer.from(rows, "latin1")])), {
    compress: false,
  });
}

const OPEN_METEO = {
  latitude: 47.1,
  longitude: 9.6,
  elevation: 1600,
  utc_offset_seconds: 3600,
  hourly_units: { temperature_2m: "°C", wind_speed_10m: "m/s" },
  hourly: {
    time: ["2027-02-17T10:00", "2027-02-17T11:00"],
    temperature_2m: [-3.5, -2],
    weather_code: [3, 71],
    wind_speed_10m: [4, null],
  },
};

const BULLETIN = {
  highlights: "<b>Wind slabs</b> near ridges",
  avalancheProblems: [{ problemType: "wind_slab", aspects: ["N"], elevation: { lowerBound: "2000" } }],
};

async function mosmix(name) {
  return readFileSync(await forecastFile([{ ...TRAILHEAD, ele: 1600 }], { issuedAt: IMPORTED_AT, steps: 4, name }));
}

/** A good file of each kind that `npm run import` takes. `wrap` makes the file out of a damaged sample. */
export const OPERATOR_FILES = [
  { name: "map.osm.pbf", sample: await rawExtract() },
  { name: "terrain.tif", sample: await geoTiff(new Int16Array(64).fill(1600)) },
  { name: "N47E009.hgt", sample: Buffer.alloc(2 * 1201 ** 2, 5), share: 0.01 },
  { name: "MOD10A1_2027-02-16_NDSI_Snow_Cover.tif", sample: await geoTiff(new Uint8Array(64).fill(80)) },
  { name: "timetable-archive.zip", sample: await zipTables(Buffer.from(TIMETABLE)) },
  { name: "timetable-tables.zip", text: TIMETABLE, wrap: zipTables },
  { name: "MOSMIX_L.kmz", sample: await mosmix("MOSMIX_L.kmz") },
  { name: "MOSMIX_L.kml", text: await mosmix("MOSMIX_L.kml") },
  { name: "open-meteo.json", text: JSON.stringify(OPEN_METEO, null, 1) },
  { name: "LI_micro-regions.geojson.json", text: readFileSync(regionsFile([{ id: "LI-1", fromM: 0, toM: 9000 }])) },
  {
    name: "bulletin.json",
    text: readFileSync(bulletinFile("LI-1", "high", "2027-02-17T07:00:00Z", "2027-02-18T07:00:00Z", BULLETIN)),
  },
  {
    name: "huts.csv",
    text: "name;lat;lon;season;hours;beds;comment\nEckhütte;47.1023;9.6158;15.06.-30.09.;06:00-22:00;52;Cash only\n",
  },
  {
    name: "races.csv",
    text: "name,sport,date,lat,lon,distance_km,ascent_m,website\nHornlauf,trail,2027-07-04,47.1,9.6,12.5,900,https://lauf.example\n",
  },
  { name: "lift-status.csv", text: "lift,osm_id,status,updated\nStillbahn,w2,open,2027-02-17T08:30+01:00\n" },
];
