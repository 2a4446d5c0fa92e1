import { z } from 'zod';
import { MAX_LATITUDE, MAX_LONGITUDE } from '../../../../../domain/places/coordinates.ts';
import { OperatorError } from '../../../cli/OperatorError.ts';
import { createTextSchema } from '../../../http/fieldSchemas.ts';
import { formatStreet, getEvidence, getPlaceType } from './osmTags.ts';
import type { PlaceFile, SourcePlace } from './sourcePlace.ts';

/** OpenStreetMap allows 255 code points, each of up to two UTF-16 units. */
const MAX_TAG_LENGTH = 510;

const positionSchema = z.object({
  lat: z.number().min(-MAX_LATITUDE).max(MAX_LATITUDE),
  lon: z.number().min(-MAX_LONGITUDE).max(MAX_LONGITUDE),
});

const elementSchema = positionSchema.partial().extend({
  type: z.string().regex(/^[a-z]+$/),
  id: z.int(),
  center: positionSchema.optional(),
  tags: z.record(z.string(), createTextSchema(MAX_TAG_LENGTH)).default({}),
});

const responseSchema = z.object({
  osm3s: z.object({ timestamp_osm_base: z.iso.datetime() }),
  remark: z.string().optional(),
  elements: z.array(elementSchema),
});

function parseResponse(text: string): z.output<typeof responseSchema> {
  try {
    return responseSchema.parse(JSON.parse(text));
  } catch (error) {
    const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
    const cause = issue ? `${issue.path.join('.')}: ${issue.message}` : (error as Error).message;
    throw new OperatorError(`not an Overpass JSON response (${cause})`);
  }
}

/** Returns the place, or the reason for skipping `element`. */
function convertElement(
  element: z.output<typeof elementSchema>,
  exportDate: string,
): SourcePlace | string {
  const { tags } = element;
  const { lat, lon } = element.center ?? element;
  const name = tags.name?.trim();
  const type = getPlaceType(tags);
  const evidence = getEvidence(tags, exportDate);
  if (!name) return 'no name';
  if (!type) return 'not a food business';
  if (!evidence) return 'no vegan or gluten-free tag';
  if (lat === undefined || lon === undefined)
    return 'no position; end the query with "out center;"';
  return {
    id: `osm-${element.type}-${element.id}`,
    name,
    type,
    lat,
    lng: lon,
    note: '',
    evidence,
    street: formatStreet(tags),
    city: tags['addr:city'],
    postcode: tags['addr:postcode'],
    website: tags.website ?? tags['contact:website'],
  };
}

export function readOverpassPlaces(text: string): PlaceFile {
  const { osm3s, remark, elements } = parseResponse(text);
  if (remark) throw new OperatorError(`the Overpass result is partial: ${remark}`);

  const places: SourcePlace[] = [];
  const countsBySkipReason = new Map<string, number>();
  for (const element of elements) {
    const result = convertElement(element, osm3s.timestamp_osm_base.slice(0, 10));
    if (typeof result !== 'string') places.push(result);
    else countsBySkipReason.set(result, (countsBySkipReason.get(result) ?? 0) + 1);
  }
  const skipMessages = [...countsBySkipReason].map(
    ([reason, count]) => `${count} element(s): ${reason}`,
  );
  return { places, skipMessages };
}
