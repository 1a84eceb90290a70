export const HOLIDAY_REGION_OPTIONS = [
  { value: 'AU-WA', label: 'Western Australia' },
  { value: 'AU-QLD', label: 'Queensland' },
  { value: 'AU-NSW', label: 'New South Wales' },
  { value: 'AU-SA', label: 'South Australia' },
  { value: 'AU-NT', label: 'Northern Territory' },
  { value: 'AU-VIC', label: 'Victoria' },
  { value: 'AU-TAS', label: 'Tasmania' },
  { value: 'AU-ACT', label: 'Australian Capital Territory' },
] as const;
