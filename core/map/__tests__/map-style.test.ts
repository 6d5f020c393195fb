import { validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import latest from "@maplibre/maplibre-gl-style-spec/dist/latest.json";
import { describe, expect, it } from "vitest";
import { GRADES } from "../../routing/grade";
import { FIRST_LABEL_LAYER, PLACE_LAYERS } from "../style/layer-ids";
import { buildMapStyle } from "../style/map-style";
import { MAP_PALETTES } from "../style/palette";
import { trailStroke } from "../style/trail-layers";

const baseUrl = "https://gratweg.example";
const onGoogle = { theme: "dark", googleLanguage: "de" };

/** The specification gives the first version that supports a thing, or else a link to the request for it. */
function runsOnPhones(support) {
  return parseInt(support?.android) <= 12 && parseInt(support?.ios) <= 6;
}

function operatorsIn(value) {
  return Array.isArray(value) ? [value[0], ...value.flatMap(operatorsIn)] : [];
}

describe.each([{ theme: "light" }, { theme: "dark" }, { theme: "dark", season: "winter", showsSnow: true }, onGoogle])(
  "the style for %o",
  (options) => {
    const style = buildMapStyle({ baseUrl, ...options });

    it("meets the style specification", () => {
      expect(validateStyleMin(style).map(({ message }) => message)).toEqual([]);
    });

    it("uses only what MapLibre Native supports", () => {
      for (const layer of style.layers) {
        for (const group of ["layout", "paint"]) {
          for (const [name, value] of Object.entries(layer[group] ?? {})) {
            const use = operatorsIn(value).includes("get") ? "data-driven styling" : "basic functionality";
            expect(latest[`${group}_${layer.type}`][name]["sdk-support"][use], name).toSatisfy(runsOnPhones);
          }
        }
        for (const name of operatorsIn([layer.filter, ...Object.values({ ...layer.layout, ...layer.paint })])) {
          const support = typeof name === "string" && latest.expression_name.values[name]?.["sdk-support"];
          if (support) expect(support["basic functionality"], name).toSatisfy(runsOnPhones);
        }
      }
    });

    it("has the layers that overlays and taps rely on", () => {
      expect(style.layers.map(({ id }) => id)).toEqual(expect.arrayContaining(PLACE_LAYERS));
      expect(style.layers.find(({ type }) => type === "symbol").id).toBe(FIRST_LABEL_LAYER);
    });

    it("loads everything from our own server", () => {
      expect(new Set(JSON.stringify(style).match(/https?:\/\/[^/]+/g))).toEqual(new Set([baseUrl]));
    });
  },
);

it("draws trails, lifts and places on Google's tiles, and nothing of our own base", () => {
  const { layers } = buildMapStyle({ baseUrl, ...onGoogle });
  const drawn = new Set(layers.map((layer) => layer["source-layer"] ?? layer.source).filter(Boolean));
  expect(drawn).toEqual(new Set(["google", "trail", "transport", "outside", "place"]));
});

it("tells every grade apart without colour", () => {
  const dashes = [null, ...GRADES].map((grade) => String(trailStroke(MAP_PALETTES.light, grade, true).dash));
  expect(new Set(dashes).size).toBe(GRADES.length + 1);
});
