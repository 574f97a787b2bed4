// This runs in the page, so it must stand alone.

/** What is wrong with the Session screen's layout: a picture that is covered or small, or cut words. */
export function auditSessionScreen() {
  const MAX_COVERED = 0.15;
  /** Or the picture could be kept clear by shrinking it. */
  const MIN_SHARE_OF_SCREEN = 0.33;
  const GRID = 60;
  const faults = [];

  const stage = document.querySelector('[data-testid="camera-stage"]');
  const room = stage.getBoundingClientRect();
  const [across, down] = innerWidth > innerHeight ? [4, 3] : [3, 4];
  const unit = Math.min(room.width / across, room.height / down);
  const [width, height] = [across * unit, down * unit];
  const [left, top] = [room.x + (room.width - width) / 2, room.y + (room.height - height) / 2];
  const share = (width * height) / (innerWidth * innerHeight);
  if (share < MIN_SHARE_OF_SCREEN) faults.push(`The picture is ${share} of the screen`);

  function opacityOf(element) {
    const inherited = element.parentElement ? opacityOf(element.parentElement) : 1;
    return inherited * getComputedStyle(element).opacity;
  }
  function isOpaque(element) {
    const [, , , alpha = 1] = getComputedStyle(element).backgroundColor.match(/[\d.]+/g);
    return (element.matches('[dir="auto"]') ? 1 : alpha) * opacityOf(element) >= 0.5;
  }
  const shown = [...document.querySelectorAll('body *')].filter(
    (element) => element.checkVisibility() && !stage.contains(element) && !element.contains(stage)
  );
  const panels = shown.filter(isOpaque).map((element) => element.getBoundingClientRect());
  const spots = Array.from({ length: GRID * GRID }, (_, at) => ({
    x: left + (width * ((at % GRID) + 0.5)) / GRID,
    y: top + (height * (Math.floor(at / GRID) + 0.5)) / GRID,
  }));
  const covered =
    spots.filter(({ x, y }) =>
      panels.some((box) => x >= box.left && x <= box.right && y >= box.top && y <= box.bottom)
    ).length / spots.length;
  if (covered > MAX_COVERED) faults.push(`${covered} of the picture is covered`);

  for (const text of shown.filter((element) => element.matches('[dir="auto"]:not(:empty)'))) {
    const box = text.getBoundingClientRect();
    // Letters leave the top and the bottom of their line blank.
    const blank = parseFloat(getComputedStyle(text).fontSize) / 8;
    for (let holder = text.parentElement; holder; holder = holder.parentElement) {
      const edge = holder.getBoundingClientRect();
      const sticksOut =
        Math.max(edge.left - box.left, box.right - edge.right) > 1 ||
        Math.max(edge.top - box.top, box.bottom - edge.bottom) > blank;
      if (sticksOut && getComputedStyle(holder).overflow !== 'visible') {
        faults.push(`Cut off: ${text.textContent}`);
      }
    }
  }
  return faults;
}
