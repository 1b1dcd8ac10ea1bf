export interface Range {
  min: number;
  max: number;
}

/** Text lengths count code points. A test compares each value with the OpenAPI file. */
export const EVENT_LIMITS = {
  titleLength: { min: 3, max: 120 },
  descriptionLength: { min: 0, max: 5000 },
  capacity: { min: 1, max: 5000 },
  sessionTitleLength: { min: 1, max: 120 },
  hostNameLength: { min: 0, max: 80 },
  cancellationReasonLength: { min: 0, max: 500 },
  maxSessionCount: 500,
  maxSeriesDateCount: 52,
  maxVenueBookingCount: 500,
} as const;
