export interface SiteTimeZone {
  value: string;
  label: string;
  holidayRegion?: string;
}

interface SiteCountry {
  /** ISO 3166 code. */
  value: string;
  label: string;
  timeZones: SiteTimeZone[];
}

function labelByCity(...timeZones: string[]): SiteTimeZone[] {
  return timeZones.map((value) => ({ value, label: value.replace(/.*\//, '').replace(/_/g, ' ') }));
}

export const SITE_COUNTRIES: SiteCountry[] = [
  {
    value: 'AU',
    label: 'Australia',
    timeZones: [
      { value: 'Australia/Perth', label: 'Perth (WA)', holidayRegion: 'AU-WA' },
      { value: 'Australia/Brisbane', label: 'Brisbane (Qld)', holidayRegion: 'AU-QLD' },
      { value: 'Australia/Sydney', label: 'Sydney (NSW, ACT)', holidayRegion: 'AU-NSW' },
      { value: 'Australia/Adelaide', label: 'Adelaide (SA)', holidayRegion: 'AU-SA' },
      { value: 'Australia/Darwin', label: 'Darwin (NT)', holidayRegion: 'AU-NT' },
      { value: 'Australia/Melbourne', label: 'Melbourne (Vic)', holidayRegion: 'AU-VIC' },
      { value: 'Australia/Hobart', label: 'Hobart (Tas)', holidayRegion: 'AU-TAS' },
      { value: 'Australia/Broken_Hill', label: 'Broken Hill', holidayRegion: 'AU-NSW' },
    ],
  },
  { value: 'NZ', label: 'New Zealand', timeZones: labelByCity('Pacific/Auckland') },
  {
    value: 'PG',
    label: 'Papua New Guinea',
    timeZones: labelByCity('Pacific/Port_Moresby', 'Pacific/Bougainville'),
  },
  { value: 'BR', label: 'Brazil', timeZones: labelByCity('America/Sao_Paulo', 'America/Manaus') },
  {
    value: 'CA',
    label: 'Canada',
    timeZones: labelByCity(
      'America/Edmonton',
      'America/Vancouver',
      'America/Whitehorse',
      'America/Regina',
      'America/Winnipeg',
      'America/Toronto',
      'America/Halifax',
      'America/St_Johns',
    ),
  },
  { value: 'CL', label: 'Chile', timeZones: labelByCity('America/Santiago') },
  { value: 'GH', label: 'Ghana', timeZones: labelByCity('Africa/Accra') },
  {
    value: 'ID',
    label: 'Indonesia',
    timeZones: labelByCity('Asia/Jakarta', 'Asia/Makassar', 'Asia/Jayapura'),
  },
  { value: 'KZ', label: 'Kazakhstan', timeZones: labelByCity('Asia/Almaty') },
  { value: 'MN', label: 'Mongolia', timeZones: labelByCity('Asia/Ulaanbaatar', 'Asia/Hovd') },
  { value: 'NO', label: 'Norway', timeZones: labelByCity('Europe/Oslo') },
  { value: 'PE', label: 'Peru', timeZones: labelByCity('America/Lima') },
  { value: 'PH', label: 'Philippines', timeZones: labelByCity('Asia/Manila') },
  { value: 'SA', label: 'Saudi Arabia', timeZones: labelByCity('Asia/Riyadh') },
  { value: 'ZA', label: 'South Africa', timeZones: labelByCity('Africa/Johannesburg') },
  { value: 'GB', label: 'United Kingdom', timeZones: labelByCity('Europe/London') },
  {
    value: 'US',
    label: 'United States',
    timeZones: labelByCity(
      'America/Anchorage',
      'America/Los_Angeles',
      'America/Phoenix',
      'America/Denver',
      'America/Chicago',
      'America/New_York',
    ),
  },
];
