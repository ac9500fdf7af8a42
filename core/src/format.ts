export const NO_VALUE = '–';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function formatNumber(value: number, decimals = 0): string {
  return value.toFixed(decimals).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function formatKm(meters: number, decimals = 2): string {
  return formatNumber(meters / 1000, decimals);
}

/** "18:21", or "1:02:03" from an hour on. */
export function formatDuration(seconds: number): string {
  const whole = Math.round(seconds);
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  const lead = hours > 0 ? `${hours}:${twoDigits(minutes)}` : String(minutes);
  return `${lead}:${twoDigits(whole % 60)}`;
}

export function formatPace(secondsPerKm: number | null): string {
  return secondsPerKm === null ? NO_VALUE : formatDuration(secondsPerKm);
}

/** "1 run", "1,200 runs". */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
