import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, Profiler } from 'react';

import { SkeletonOverlay } from '@/features/pose/components/SkeletonOverlay';
import { stand } from '@/features/pose/scripted/moves';
import { perform } from '@/features/pose/scripted/perform';

// Twice the size of the 288 x 384 picture, with a 100 pt bar above and below it.
const layout = { width: 576, height: 968 };

function mountOverlay() {
  const ref = createRef();
  const onRender = jest.fn();
  render(
    <Profiler id="overlay" onRender={onRender}>
      <SkeletonOverlay ref={ref} />
    </Profiler>
  );
  const view = screen.getByTestId('skeleton', { includeHiddenElements: true });
  fireEvent(view, 'layout', { nativeEvent: { layout } });
  onRender.mockClear();
  const dots = screen.UNSAFE_getAllByType('Points').at(-1).props.points;
  function show(frame, thenMs = 20) {
    act(() => {
      if (frame !== undefined) ref.current.show(frame);
      jest.advanceTimersByTime(thenMs);
    });
    return dots.get();
  }
  return { show, onRender };
}

const [standing] = perform(stand(100));
const shoulder = standing.keypoints[1];
const changed = (change) => ({ ...standing, keypoints: standing.keypoints.map(change) });

beforeEach(() => jest.useFakeTimers());

test('joints lie on the letterboxed preview, flipped or not', () => {
  const { show } = mountOverlay();
  const y = 100 + shoulder.y * 2;
  const leaning = changed((joint) => ({ ...joint, x: 50 }));
  expect(show(leaning)[0]).toEqual({ x: 100, y });
  expect(show({ ...leaning, previewFlipped: true })[0]).toEqual({ x: 476, y });
});

test('joints glide from one frame to the next, with no render', () => {
  const { show, onRender } = mountOverlay();
  const [{ x }] = show(standing);
  const moved = { ...changed((joint) => ({ ...joint, x: joint.x + 50 })), ts: 160 };
  const midway = show(moved, 80)[0].x - x;
  expect(midway).toBeGreaterThan(20);
  expect(midway).toBeLessThan(80);
  expect(show(undefined, 200)[0].x - x).toBeCloseTo(100);
  expect(onRender).not.toHaveBeenCalled();
});

test('joints that are unsure or not numbers are left out, and null clears the rest', () => {
  const { show } = mountOverlay();
  const faults = { left_knee: { confidence: 0.49 }, right_knee: { x: NaN } };
  expect(show(changed((joint) => ({ ...joint, ...faults[joint.name] })))).toHaveLength(10);
  expect(show(null)).toEqual([]);
});
