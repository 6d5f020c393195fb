import type { RouteSummary } from "@gratweg/core/contract/saved-routes";
import { foldName, foldWords } from "@gratweg/core/places/search/fold";

/** Every word must occur in the name, in any order and whatever its case and accents. */
export function routeSearch(routes: RouteSummary[]): (text: string) => RouteSummary[] {
  const names = routes.map(({ name }) => foldName(name));
  return (text) => {
    const words = foldWords(text);
    return routes.filter((_, index) => words.every((word) => names[index]!.includes(word)));
  };
}
