import type { Unsubscribe } from './common';

export interface CalendarEvent {
  title: string;
  startAt: Date;
  endAt: Date;
  /** An IANA name. */
  timeZone: string;
  location: string;
  notes: string;
}

export interface CalendarService {
  /** Opens the system's prefilled dialog. Rejects without a calendar app, or on iOS 16 if denied. */
  openEventDialog(event: CalendarEvent): Promise<void>;
}

export interface BrightnessService {
  /** Sets full brightness until the returned function is called. */
  maximize(): Unsubscribe;
}

export type HapticIntent = 'selection' | 'success' | 'warning' | 'error';

export interface FontScaleService {
  getScale(): number;
  subscribe(listener: () => void): Unsubscribe;
}
