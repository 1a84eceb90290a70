import type { FieldProps } from '@/components/ui/FieldFrame';
import type { CalendarDate } from '@/types/calendar';
import type { DateStyle } from '@/utils/formatDate';

export interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  /** Adds a button that removes the date. */
  onClear?: () => void;
  placeholder?: string;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  dateStyle?: DateStyle;
}

export interface DateInputProps {
  label: string;
  text: string;
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  minDate: CalendarDate;
  maxDate: CalendarDate;
}
