import type { Tallies } from './sessionLog';

const HEADINGS = ['Squats', 'Pushups', 'Plank', 'Out of sight'];

/** Sight depends on the exercise, so this reports it for the one that the video shows best. */
function describeSight(tallies: Tallies): string {
  const ranked = Object.values(tallies).map(({ reps, heldSeconds, lostSight }) => ({
    earned: reps + heldSeconds,
    unseen: lostSight.reduce((sum, [from, to]) => sum + to - from, 0),
    lostSight,
  }));
  const [{ lostSight }] = ranked.sort((a, b) => b.earned - a.earned || a.unseen - b.unseen);
  return (
    lostSight.map(([from, to]) => `${from.toFixed(1)}-${to.toFixed(1)} s`).join(', ') || 'never'
  );
}

function line(name: string, cells: string[], nameWidth: number): string {
  const padded = cells.map((cell, index) => (index < cells.length - 1 ? cell.padStart(7) : cell));
  return [name.normalize().padEnd(nameWidth), ...padded].join('  ');
}

/** One line for each try. Depth is the number that the exercise's rule tests. */
export function describeTries(tallies: Tallies): string[] {
  return Object.entries(tallies).flatMap(([exercise, { tries }]) =>
    tries.map(({ from, to, depth, refusedBy }) => {
      const when = `${from.toFixed(1)}-${to.toFixed(1)} s`;
      const verdict = refusedBy ? `refused: ${refusedBy}` : 'paid';
      return `  ${exercise.padEnd(6)} ${when.padStart(13)}  depth ${depth.toFixed(2).padStart(6)}  ${verdict}`;
    })
  );
}

export function createTable(names: string[]): {
  heading: string;
  row(name: string, tallies: Tallies): string;
} {
  const nameWidth = Math.max(...['Video', ...names].map((name) => name.normalize().length));
  return {
    heading: line('Video', HEADINGS, nameWidth),
    row(name, tallies) {
      const { squat, pushup, plank } = tallies;
      const cells = [`${squat.reps}`, `${pushup.reps}`, `${plank.heldSeconds} s`];
      return line(name, [...cells, describeSight(tallies)], nameWidth);
    },
  };
}
