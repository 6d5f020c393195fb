import type { ComponentType } from "react";
import { MapSources } from "../about/map-sources";
import { TimetableSources } from "@/components/transit/timetable-sources";
import { ConditionSources } from "@/components/conditions/condition-sources";

/** Each renders a `DataSource` for every kind of data of its domain. */
export const DATA_SOURCES: ComponentType[] = [MapSources, TimetableSources, ConditionSources];
