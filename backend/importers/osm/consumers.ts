import { mapConsumer } from "../../map/import/map-consumer";
import { placesConsumer } from "../../places/import/places-consumer";
import { graphConsumer } from "../../routing/graph-consumer";
import type { CreateOsmConsumer } from "./osm-consumer";
import { liftsConsumer } from "../../lifts/lifts-consumer";
import { winterConsumer } from "../../conditions/winter/winter-consumer";

/** What is built from OpenStreetMap, in the order in which it is finished. */
export const osmConsumers: CreateOsmConsumer[] = [
  graphConsumer,
  placesConsumer,
  mapConsumer,
  liftsConsumer,
  winterConsumer,
];
