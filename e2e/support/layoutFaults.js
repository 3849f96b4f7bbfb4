/** Runs in the page, and names what spills, is cut off, is too small for a thumb or would fail on a phone. */
export function layoutFaults() {
  const TOUCH_TARGET = 44;
  const CONTROLS =
    'a, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const front = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const faults = new Set();

  function inspect(element) {
    const box = element.getBoundingClientRect();
    const name = (element.ariaLabel ?? element.textContent).slice(0, 40);
    const style = getComputedStyle(element);
    const isControl = element.matches(CONTROLS);
    if (isControl && Math.round(Math.min(box.width, box.height)) < TOUCH_TARGET) {
      faults.add(`"${name}" is only ${Math.round(box.width)} by ${Math.round(box.height)}`);
    }
    const isText = [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
    // Text and TextInput carry a direction. Words in any other part are an error on a phone.
    if (isText && element.matches('[class*=css-]') && !element.closest('[dir]:not(html)')) {
      faults.add(`"${name}" is outside a Text`);
    }
    if (!isControl && !isText) return;
    if (isText && style.overflowX === 'visible' && element.scrollWidth > element.clientWidth + 1) {
      faults.add(`"${name}" is wider than its box`);
    }

    // A map's pins lie anywhere.
    if (element.closest('.maplibregl-marker')) return;
    let scrollsDown = false;
    for (let outer = element.parentElement; outer; outer = outer.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(outer);
      // A strip of chips scrolls sideways on purpose.
      if (overflowX === 'auto') return;
      if (display === 'contents' || display === 'inline') continue;
      const room = outer.getBoundingClientRect();
      scrollsDown ||= overflowY === 'auto';
      if (overflowX === 'visible' && !outer.matches(CONTROLS)) continue;
      if (box.left < room.left - 1 || box.right > room.right + 1) {
        faults.add(`"${name}" spills sideways`);
      }
      if (!scrollsDown && (box.top < room.top - 1 || box.bottom > room.bottom + 1)) {
        faults.add(`"${name}" is cut off`);
      }
    }
  }

  for (const element of front.querySelectorAll('*')) {
    if (element.checkVisibility() && !element.closest('[aria-hidden=true], svg')) inspect(element);
  }
  return [...faults];
}
