export type TemperatureBand = 'cold' | 'cool' | 'mild' | 'warm' | 'hot';

export type SkyBand = 'clear' | 'partlyCloudy' | 'overcast';

export interface Lure {
  name: string;
  /** Where and how to fish it. */
  tip: string;
}

/** Two lures and a bait for each case: slower and deeper at the extremes, bolder as the light drops. */
export const LURE_TABLE: Record<TemperatureBand, Record<SkyBand, readonly Lure[]>> = {
  cold: {
    clear: [
      { name: 'Slow jig, natural colors', tip: 'Drag it along deep edges, with long pauses' },
      { name: 'Suspending jerkbait', tip: 'On sun-warmed banks in the afternoon' },
      { name: 'Small live minnow', tip: 'Hold it just off the bottom on light line' },
    ],
    partlyCloudy: [
      { name: 'Blade bait, silver', tip: 'Short lifts off the bottom in deep holes' },
      { name: 'Hair jig, brown or olive', tip: 'Crawl it down steep banks' },
      { name: 'Minnow under a slip float', tip: 'Set it a little above the fish' },
    ],
    overcast: [
      { name: 'Jigging spoon, gold', tip: 'Straight down, over channels and schools of bait' },
      { name: 'Curly-tail grub, chartreuse', tip: 'Reel just fast enough to turn the tail' },
      { name: 'Cut bait', tip: 'Leave it on the bottom and let the scent work' },
    ],
  },
  cool: {
    clear: [
      { name: 'Jerkbait, natural colors', tip: 'Twitch twice and pause, off sunny points' },
      { name: 'Ned rig, green pumpkin', tip: 'Small hops over rock or shell' },
      { name: 'Live minnow or shrimp', tip: 'Where warm shallows meet deep water' },
    ],
    partlyCloudy: [
      { name: 'Lipless crankbait', tip: 'Tick the top of the grass, then rip it free' },
      { name: 'Small paddletail, pearl', tip: 'Slow and steady through creek mouths' },
      { name: 'Nightcrawler or bloodworm', tip: 'Drift it along the first drop-off' },
    ],
    overcast: [
      { name: 'Spinnerbait, gold blades', tip: 'Roll it slowly past wood and pilings' },
      { name: 'Crankbait, red or chartreuse', tip: 'Bump it along rocky banks' },
      { name: 'Minnow under a float', tip: 'Let it drift across points' },
    ],
  },
  mild: {
    clear: [
      { name: 'Weightless soft stickbait', tip: 'Let it sink beside docks and shade' },
      { name: 'Paddletail, natural colors', tip: 'Long casts along grass edges' },
      { name: 'Live minnow or shrimp', tip: 'With no weight, close to cover' },
    ],
    partlyCloudy: [
      { name: 'Squarebill crankbait', tip: 'Knock it off shallow rock and wood' },
      { name: 'Inline spinner, silver', tip: 'Across the current, or along the bank' },
      { name: 'Worm or shrimp under a float', tip: 'Drift it over the top of the grass' },
    ],
    overcast: [
      { name: 'Bladed jig, white', tip: 'Cover the flats: fish roam in low light' },
      { name: 'Topwater popper', tip: 'Pop and pause along the shoreline' },
      { name: 'Live baitfish', tip: 'Troll it slowly as you paddle' },
    ],
  },
  warm: {
    clear: [
      { name: 'Topwater walker, chrome', tip: 'At first and last light, over the shallows' },
      { name: 'Weedless worm, watermelon', tip: 'Skip it under docks once the sun is high' },
      { name: 'Live shrimp or nightcrawler', tip: 'On the shaded side of pilings and trees' },
    ],
    partlyCloudy: [
      { name: 'Topwater walker, bone', tip: 'Early, then whenever clouds cover the sun' },
      { name: 'Paddletail, natural colors', tip: 'Steady retrieve over drop-offs' },
      { name: 'Live minnow', tip: 'Drift it past points and creek mouths' },
    ],
    overcast: [
      { name: 'Buzzbait or prop bait, black', tip: 'Along the bank; it can work all day' },
      { name: 'Spinnerbait, chartreuse', tip: 'Fast, just over the grass' },
      { name: 'Bait under a popping cork', tip: 'Pop it every few seconds on the flats' },
    ],
  },
  hot: {
    clear: [
      { name: 'Deep jig, natural colors', tip: 'On ledges and channel edges, in cooler water' },
      { name: 'Topwater popper', tip: 'Only around sunrise and sunset' },
      { name: 'Live baitfish', tip: 'Deep, in the shade of a bridge or in current' },
    ],
    partlyCloudy: [
      { name: 'Deep-diving crankbait', tip: 'Cast or troll it across points and humps' },
      { name: 'Weedless frog or spoon', tip: 'Over pads and thick grass, where fish find shade' },
      { name: 'Nightcrawler or shrimp', tip: 'Near the bottom, where the water moves' },
    ],
    overcast: [
      { name: 'Topwater walker, black', tip: 'The morning bite lasts longer under clouds' },
      { name: 'Large soft plastic, dark', tip: 'Drag it down the outer edge of the grass' },
      { name: 'Cut bait', tip: 'On the bottom, beside a channel or inflow' },
    ],
  },
};

export const ALL_WEATHER_LURES: readonly Lure[] = [
  { name: 'Paddletail on a jighead', tip: 'Count it down, and try each depth in turn' },
  { name: 'Live minnow or worm', tip: 'Under a float, close to cover' },
];
