import type { Language } from '@huoyuan/domain/language';
import { DAY, formatBeijing, HOUR, MINUTE, SECOND } from '@huoyuan/domain/time';

type Moment = Date | string;

const DATE_FORMAT: Record<Language, string> = { en: 'MMM D', zh: 'M月D日' };

/** "Jan 8" or "1月8日", in Beijing time. */
export function formatDate(moment: Moment, language: Language): string {
  return formatBeijing(moment, DATE_FORMAT[language]);
}

/** "09:10", in Beijing time. */
export function formatTime(moment: Moment): string {
  return formatBeijing(moment, 'HH:mm');
}

/** "Jan 8 09:10" or "1月8日 09:10", in Beijing time. */
export function formatDateTime(moment: Moment, language: Language): string {
  return `${formatDate(moment, language)} ${formatTime(moment)}`;
}

const UNITS: Record<Language, { day: string; hour: string; minute: string; gap: string }> = {
  en: { day: ' d', hour: ' h', minute: ' min', gap: ' ' },
  zh: { day: '天', hour: '小时', minute: '分钟', gap: '' },
};

/** The two largest units: "2 d 3 h", "5 h 20 min", "5小时20分钟". A begun minute counts. */
export function formatDuration(milliseconds: number, language: Language): string {
  const { day, hour, minute, gap } = UNITS[language];
  const span = Math.max(0, Math.ceil(milliseconds / MINUTE)) * MINUTE;
  const days = Math.floor(span / DAY);
  const hours = Math.floor((span % DAY) / HOUR);
  const minutes = (span % HOUR) / MINUTE;

  if (days > 0) return `${days}${day}` + (hours > 0 ? `${gap}${hours}${hour}` : '');
  if (hours > 0) return `${hours}${hour}` + (minutes > 0 ? `${gap}${minutes}${minute}` : '');
  return `${minutes}${minute}`;
}

/** A ticking clock: "29:59", or "23:05:09" from an hour up. */
export function formatCountdown(milliseconds: number): string {
  const span = Math.max(0, Math.ceil(milliseconds / SECOND)) * SECOND;
  const hours = Math.floor(span / HOUR);
  const rest = [Math.floor((span % HOUR) / MINUTE), (span % MINUTE) / SECOND];
  return (hours > 0 ? [hours, ...rest] : rest)
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** "138 0000 1234". An extension stays on the end, and anything else is left as it is. */
export function formatPhone(phone: string): string {
  return phone.replace(/^(1\d{2})(\d{4})(\d{4})(?!\d)/, '$1 $2 $3');
}
