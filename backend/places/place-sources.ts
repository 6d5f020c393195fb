import { photoSpotPlaces, sunSpotPlaces } from "../discover/spot-places";
import { mappedPlaces } from "./mapped-places";
import type { PlaceSource } from "./place-source";
import { stopPlaces } from "../transit/stop-places";

export const placeSources: PlaceSource[] = [mappedPlaces, photoSpotPlaces, sunSpotPlaces, stopPlaces];
