import { normalizeDigits } from "@wakeline/common/text/normalizeDigits";

/** Captures the pair in a geo URI or in the address of a web map. */
const MAP_LINK_PATTERN =
  /(?:geo:|\/@|[?&](?:q|ll|query|coordinate)=)(-?\d+\.\d+)(?:,|%2c)(-?\d+\.\d+)/;

/** Reduces typed or pasted text to lower-case ASCII letters, digits and punctuation, and "°". */
export function normalizeCoordinateText(text: string): string {
  const normalizedText = normalizeDigits(text)
    // NFKC would turn these into a letter or a combining mark.
    .replace(/[º˚]/g, "°")
    .replace(/[´`‘’]/g, "'")
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\p{Cf}/gu, "")
    .replace(/′/g, "'")
    .replace(/''|[“”]/g, '"')
    .replace(/[‐-―−]/g, "-")
    .replace(/٫/g, ".")
    .replace(/[،、]/g, ",")
    .replace(/؛/g, ";")
    .replace(/lat(?:itude)?\.?\s*[:=]?/g, " lat ")
    .replace(/(?:longitude|long|lon|lng)\.?\s*[:=]?/g, " lng ")
    .replace(/north|south|east|west/g, (word) => word.charAt(0))
    .replace(/[\s()[\]]+/g, " ")
    .replace(/^[ ;]+|[ ,;]+$/g, "");
  const link = MAP_LINK_PATTERN.exec(normalizedText);
  return link === null ? normalizedText : `${link[1]};${link[2]}`;
}
