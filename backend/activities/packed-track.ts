import type { Track } from "@gratweg/core/activities/track";
import { PbfReader, PbfWriter } from "pbf";

const FORMAT_VERSION = 1;
const STEPS_PER_DEGREE = 1e7;
const STEPS_PER_M = 10;

/** Each fix as its differences from the one before: about eight bytes. */
export function packTrack(track: Track): Uint8Array {
  const writer = new PbfWriter();
  writer.writeVarint(FORMAT_VERSION);
  const before = [0, 0, 0, 0];
  for (const { lat, lon, ele, time, hr, resumes } of track) {
    [lat * STEPS_PER_DEGREE, lon * STEPS_PER_DEGREE, ele * STEPS_PER_M, time].forEach((value, column) => {
      writer.writeSVarint(Math.round(value) - before[column]!);
      before[column] = Math.round(value);
    });
    writer.writeVarint(2 * (hr ?? 0) + (resumes ? 1 : 0));
  }
  return writer.finish();
}

export function unpackTrack(packed: Uint8Array): Track {
  const reader = new PbfReader(packed);
  const version = reader.readVarint();
  if (version !== FORMAT_VERSION) throw new Error(`Track format ${version} is unknown to this version.`);
  const track: Track = [];
  let [lat, lon, ele, time] = [0, 0, 0, 0];
  while (reader.pos < reader.length) {
    lat += reader.readSVarint();
    lon += reader.readSVarint();
    ele += reader.readSVarint();
    time += reader.readSVarint();
    const rest = reader.readVarint();
    track.push({
      lat: lat / STEPS_PER_DEGREE,
      lon: lon / STEPS_PER_DEGREE,
      ele: ele / STEPS_PER_M,
      time,
      hr: rest >> 1 || null,
      resumes: rest % 2 === 1 || undefined,
    });
  }
  return track;
}
