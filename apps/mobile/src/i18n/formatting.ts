import { getLocales } from 'expo-localization';

/** The BCP-47 tag for formatting numbers, prices and dates. */
export const DEVICE_LOCALE = getLocales()[0].languageTag;

// Constructing an Intl formatter is slow on Hermes, so each is created once.
const NUMBER_FORMAT = new Intl.NumberFormat(DEVICE_LOCALE);
const DATE_FORMAT = new Intl.DateTimeFormat(DEVICE_LOCALE, { year: 'numeric', month: 'short', day: 'numeric' });
const TIME_FORMAT = new Intl.DateTimeFormat(DEVICE_LOCALE, { hour: 'numeric', minute: '2-digit' });

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

export function formatDate(timestamp: string): string {
  return DATE_FORMAT.format(new Date(timestamp));
}

/** Returns the time for an ISO `timestamp` of today, and the date for any other. */
export function formatTimestamp(timestamp: string): string {
  const date = new Date(timestamp);
  return date.toDateString() === new Date().toDateString() ? TIME_FORMAT.format(date) : formatDate(timestamp);
}
