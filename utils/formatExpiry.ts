import type { CalendarDate } from '@/types/calendar';
import { formatDate } from '@/utils/formatDate';

/** Returns "Expires 18 Mar 2027", "Expires today", "Expired 25 Feb 2027" or "No expiry". */
export function formatExpiry(expiryDate: CalendarDate | null, today: CalendarDate): string {
  if (!expiryDate) return 'No expiry';
  if (expiryDate === today) return 'Expires today';
  return `${expiryDate < today ? 'Expired' : 'Expires'} ${formatDate(expiryDate, 'dayMonthYear')}`;
}
