export interface DeviceLocale {
  /** A BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  regionCode: string | null;
  uses24HourClock: boolean;
  /** An IANA name. Not for `Intl`: Hermes on iOS rejects some valid names. */
  timeZone: string | null;
}
