import { secondsInDay } from "date-fns/constants";
import { isExists } from "date-fns/isExists";
import { dayNumber } from "../../conditions/snow/snow-cells";

/** Higher codes stand for cloud, night, water or no data. */
export const MAX_GROUND_VALUE = 100;

const MODIS = { publisher: "NASA MODIS", snowFrom: 40 };
const GFSC_PERIOD_DAYS = 7;

/** A gap-filled product shows older sightings where there is cloud, and dates each pixel in a second file. */
interface AgeLayer {
  /** The part of the name in which the two files differ. */
  namePart: RegExp;
  coverPart: string;
  agePart: string;
  /** NaN where the layer does not say. */
  seenDay(value: number, productDay: number): number;
  /** How old any pixel may be. Without such a limit the second file is needed. */
  maxAgeDays?: number;
}

export interface SnowProduct {
  name: RegExp;
  publisher: string;
  snowFrom: number;
  ages?: AgeLayer;
}

const PRODUCTS: SnowProduct[] = [
  {
    ...MODIS,
    name: /CGF_NDSI_Snow_Cover|Cloud_Persistence/i,
    ages: {
      namePart: /CGF_NDSI_Snow_Cover|Cloud_Persistence/i,
      coverPart: "CGF_NDSI_Snow_Cover",
      agePart: "Cloud_Persistence",
      seenDay: (days, productDay) => (days < 255 ? productDay - days : NaN),
    },
  },
  { ...MODIS, name: /NDSI_Snow_Cover(?!_(Basic|Algorithm))/i },
  {
    name: /GFSC.*_(GF|AT)\.tiff?$/i,
    publisher: "Copernicus",
    snowFrom: 30,
    ages: {
      namePart: /_(GF|AT)(?=\.tiff?$)/i,
      coverPart: "_GF",
      agePart: "_AT",
      seenDay: (seconds) => (seconds > 0 ? Math.floor(seconds / secondsInDay) : NaN),
      maxAgeDays: GFSC_PERIOD_DAYS - 1,
    },
  },
];

/** The codings overlap, so only the publisher's name for a file tells what its values mean. */
export function productOf(fileName: string): SnowProduct | undefined {
  return /\.tiff?$/i.test(fileName) ? PRODUCTS.find(({ name }) => name.test(fileName)) : undefined;
}

/** From 2024-05-10, 20240510, or NASA's A2024131 and doy2024131. */
export function dayInName(fileName: string): number {
  const ofYear = /(?:(?<![a-z])A|doy)(20\d\d)(\d{3})/i.exec(fileName);
  if (ofYear) return dayNumber(`${ofYear[1]}-01-01`) + Number(ofYear[2]) - 1;
  const [, year, month, day] = /(?<!\d)(20\d\d)[-_.]?(\d\d)[-_.]?(\d\d)(?!\d)/.exec(fileName) ?? [];
  if (!isExists(Number(year), Number(month) - 1, Number(day))) {
    throw new Error("has no date in its name, such as 2027-02-17, 20270217 or A2027048.");
  }
  return dayNumber(`${year}-${month}-${day}`);
}
