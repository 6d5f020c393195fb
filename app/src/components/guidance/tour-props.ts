import type { LiveTour } from "@/services/guidance/live-tour";

export interface TourProps {
  tour: LiveTour;
}
