// These run in the page, so each must stand alone.

/**
 * Enlarges every text as an iPhone's largest setting would. The browser ignores the props that
 * limit this, so they are read from the React element behind each text.
 */
export function enlargeText() {
  const LARGEST_SCALE = 3.571;
  function scaleOf(element) {
    const key = Object.keys(element).find((name) => name.startsWith('__reactFiber'));
    let fiber = element[key]?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return LARGEST_SCALE;
  }
  for (const text of document.querySelectorAll('[dir="auto"]:not([data-enlarged])')) {
    const { fontSize, lineHeight } = getComputedStyle(text);
    const scale = scaleOf(text);
    text.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') text.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    text.dataset.enlarged = 'yes';
  }
}

/** What is wrong with the controls and text now on screen, and how many controls there are. */
export function auditScreen() {
  const MIN_TAP_SIZE = 44;
  const ROLES = ['button', 'link', 'switch', 'radio', 'checkbox', 'slider'];
  const faults = [];
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]')
    );
  const sticksOut = ({ left, right }) => left < -1 || right > innerWidth + 1;
  const looksTappable = (element) => getComputedStyle(element).cursor === 'pointer';

  const controls = shown('body *').filter(
    (element) =>
      ROLES.includes(element.role) ||
      element.matches('a, button, input, select') ||
      (looksTappable(element) && !looksTappable(element.parentElement))
  );
  for (const control of controls) {
    const what = control.ariaLabel ?? control.outerHTML.slice(0, 120);
    const box = control.getBoundingClientRect();
    if (!ROLES.includes(control.role)) faults.push(`No role: ${what}`);
    if (!control.ariaLabel?.trim()) faults.push(`No name: ${what}`);
    if (Math.min(box.width, box.height) < MIN_TAP_SIZE) faults.push(`Too small: ${what}`);
    if (sticksOut(box)) faults.push(`Off the side: ${what}`);
  }

  for (const text of shown('[dir="auto"]')) {
    const cutOff = text.scrollWidth > text.clientWidth + 1;
    if (cutOff || sticksOut(text.getBoundingClientRect())) {
      faults.push(`Overflows: ${text.textContent}`);
    }
    // A word that is too wide for its line is split instead of overflowing.
    for (const node of [...text.childNodes].filter(({ nodeType }) => nodeType === Node.TEXT_NODE)) {
      for (const { 0: word, index } of node.data.matchAll(/\w+/g)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (range.getClientRects().length > 1) faults.push(`Split word: ${word}`);
      }
    }
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.push('The page scrolls sideways');
  return { faults, controlCount: controls.length };
}
