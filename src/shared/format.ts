import { type Exercise, isHeld, PLANK_SECONDS_PER_REP } from './exercises';

/** 15 tenths of a minute read "1.5". */
export function formatTenths(tenths: number): string {
  return (tenths / 10).toFixed(1);
}

export function formatRate(exercise: Exercise, rateTenths: number): string {
  const unit = isHeld(exercise) ? `${PLANK_SECONDS_PER_REP} s` : 'rep';
  return `${formatTenths(rateTenths)} min / ${unit}`;
}

/** "1 app", "2 apps". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
