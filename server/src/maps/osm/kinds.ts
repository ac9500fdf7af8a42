import type { Tags } from './extract';

/** For each kind, the tag values that make it, separated by spaces. The first match counts. */
type Rules<Kind extends string> = Record<Kind, Tags>;

function classifier<Kind extends string>(rules: Rules<Kind>): (tags: Tags) => Kind | undefined {
  const tests = (Object.entries(rules) as [Kind, Tags][]).flatMap(([kind, wanted]) =>
    Object.entries(wanted).map(([key, values]) => ({
      kind,
      key: key as keyof Tags,
      values: new Set(values.split(' ')),
    })),
  );
  return (tags) => tests.find(({ key, values }) => values.has(tags[key] ?? ''))?.kind;
}

const groundKindOf = classifier({
  water: { natural: 'water', waterway: 'riverbank dock', landuse: 'reservoir basin' },
  sport: { leisure: 'pitch track' },
  park: {
    leisure: 'park garden playground golf_course common',
    landuse: 'grass recreation_ground village_green cemetery allotments',
    amenity: 'grave_yard',
  },
  wood: { natural: 'wood scrub', landuse: 'forest' },
  field: { natural: 'grassland heath wetland', landuse: 'meadow orchard vineyard' },
});

const wayKindOf = classifier({
  motorway: { highway: 'motorway trunk motorway_link trunk_link' },
  main: { highway: 'primary secondary primary_link secondary_link' },
  through: { highway: 'tertiary tertiary_link' },
  street: { highway: 'residential unclassified living_street pedestrian road' },
  lane: { highway: 'service' },
  path: { highway: 'footway path cycleway track bridleway steps' },
  rail: { railway: 'rail light_rail narrow_gauge' },
  river: { waterway: 'river' },
  stream: { waterway: 'stream canal', natural: 'coastline' },
});

export const placeKindOf = classifier({
  town: { place: 'city town' },
  village: { place: 'village suburb borough' },
  quarter: { place: 'quarter neighbourhood hamlet' },
});

export type SurfaceKind = NonNullable<ReturnType<typeof groundKindOf>> | 'building';
export type LineKind = NonNullable<ReturnType<typeof wayKindOf>>;
export type PlaceKind = NonNullable<ReturnType<typeof placeKindOf>>;

export function surfaceKindOf(tags: Tags): SurfaceKind | undefined {
  return tags.building && tags.building !== 'no' ? 'building' : groundKindOf(tags);
}

export function lineKindOf(tags: Tags): LineKind | undefined {
  const isBuried = tags.highway === undefined && (tags.tunnel ?? 'no') !== 'no';
  const doublesAStreet = tags.footway === 'sidewalk' || tags.footway === 'crossing';
  return isBuried || doublesAStreet || tags.area === 'yes' ? undefined : wayKindOf(tags);
}

/** Levels below this are countries, states and regions. */
const MIN_ADMIN_LEVEL = 6;

export function isNeighborhood(tags: Tags): boolean {
  const isDistrict =
    tags.boundary === 'administrative' && Number(tags.admin_level) >= MIN_ADMIN_LEVEL;
  return tags.name !== undefined && (isDistrict || placeKindOf(tags) !== undefined);
}
