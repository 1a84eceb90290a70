/** Returns an Australian mobile as "0412 345 678", and any other E.164 number unchanged. */
export function formatPhone(phone: string, siteCountry: string): string {
  return siteCountry === 'AU' ? phone.replace(/^\+61(4\d\d)(\d{3})(\d{3})$/, '0$1 $2 $3') : phone;
}
