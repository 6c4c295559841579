const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = `${NUMBER}, *${NUMBER}`;

// A pin comes before the center of the map, which can be miles from it.
const LINK_PATTERNS = [
  // Google Maps lists the selected place last.
  `^.*!3d${NUMBER}!4d${NUMBER}`,
  `[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)? *${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  `^geo:(?!0,0\\?)${PAIR}`,
  `[?&](?:ll|center)=${PAIR}`,
  `[?&]cp=${NUMBER}~${NUMBER}`,
  `#map=[\\d.]+/${NUMBER}/${NUMBER}`,
  // The center of a route is at neither of its ends.
  `^(?!.*/dir/).*/@${PAIR}`,
].map((source) => new RegExp(source, 'i'));

/** The link in `text`, which a share sheet may have put after a title. */
export function findLink(text: string): string | null {
  return /(?:geo:|https?:\/\/|\b[a-z]+\.[a-z]{2,}\/).*/i.exec(text)?.[0] ?? null;
}

/** The link's point as "latitude, longitude"; `null` when it holds none, as a shortened link does not. */
export function readLinkPair(link: string): string | null {
  const decodedLink = link
    .replace(/%2C/gi, ',')
    .replace(/%7E/gi, '~')
    .replace(/%20|\+/g, ' ');
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(decodedLink)).find(Boolean);
  return match ? `${match[1]}, ${match[2]}` : null;
}
