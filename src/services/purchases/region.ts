import type { Calendar, Locale } from 'expo-localization';

/** Many phones in Pakistan are set to English (US), so the time zone counts too. */
export function isRegionPakistan(locales: Locale[], calendars: Calendar[]): boolean {
  return (
    locales.some(({ regionCode, languageRegionCode }) => [regionCode, languageRegionCode].includes('PK')) ||
    calendars.some(({ timeZone }) => timeZone === 'Asia/Karachi')
  );
}
