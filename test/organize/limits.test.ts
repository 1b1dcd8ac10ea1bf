import { EVENT_LIMITS } from '@/lib/organize/limits';

import openApi from '../../server/openapi.json';

const { schemas } = openApi.components;
const event = schemas.EventCreate.properties;
const session = schemas.EventSessionInput.properties;

function getLengthRange({ minLength = 0, maxLength }: { minLength?: number; maxLength?: number }) {
  return { min: minLength, max: maxLength };
}

test('the editor’s limits equal the API’s', () => {
  expect(EVENT_LIMITS).toEqual({
    titleLength: getLengthRange(event.title),
    descriptionLength: getLengthRange(event.description),
    capacity: { min: event.capacity.anyOf[0]?.minimum, max: event.capacity.anyOf[0]?.maximum },
    sessionTitleLength: getLengthRange(session.title),
    // The app sends an empty name as null.
    hostNameLength: { min: 0, max: session.hostName.anyOf[0]?.maxLength },
    cancellationReasonLength: getLengthRange(schemas.EventCancellation.properties.reason),
    maxSessionCount: event.sessions.maxItems,
    maxSeriesDateCount: schemas.EventSeriesCreate.properties.dates.maxItems,
    maxVenueBookingCount: schemas.VenueClashSearch.properties.bookings.maxItems,
  });
});

test('a session has the event’s capacity range', () => {
  expect(session.capacity.anyOf).toEqual(event.capacity.anyOf);
});
