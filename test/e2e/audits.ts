// Each audit runs in the page, so it is self-contained. It returns one line for each violation.

/** Every control has a role, a name that contains its visible words, and a 44 pt touch target. */
export function auditControls() {
  const splitWords = (text: string) => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  const controls = [
    ...document.querySelectorAll<HTMLElement>(
      '#phone :is(button, a, input, textarea, [tabindex="0"])',
    ),
  ];

  return controls
    .filter(control => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .flatMap(control => {
      const name = control.ariaLabel ?? control.innerText;
      const nameWords: string[] = splitWords(name);
      const missingWords = splitWords(control.innerText).filter(word => !nameWords.includes(word));
      return [
        nameWords.length === 0 && `${control.outerHTML} has no name`,
        control.tagName === 'DIV' && !control.role && `"${name}" has no role`,
        missingWords.length > 0 && `"${name}" lacks its visible words ${missingWords}`,
        Math.min(control.offsetWidth, control.offsetHeight) < 44 &&
          `"${name}" is ${control.offsetWidth} by ${control.offsetHeight}`,
      ];
    })
    .filter(Boolean);
}

/** No word is split between lines, or extends beyond a filled or clipping ancestor. */
export function auditTextOverflow() {
  const violations: string[] = [];
  const walker = document.createTreeWalker(document.getElementById('phone')!, NodeFilter.SHOW_TEXT);

  function findBoundary(element: Element): Element {
    const { backgroundColor, overflowX } = getComputedStyle(element);
    const isBoundary = backgroundColor !== 'rgba(0, 0, 0, 0)' || overflowX !== 'visible';
    return isBoundary ? element : findBoundary(element.parentElement!);
  }

  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement!;
    if (!element.checkVisibility() || element.closest('select, textarea')) {
      continue;
    }
    // A URL or a scoped package name may be longer than a line.
    const prose = node.textContent!.replace(/\S+\/\S+/g, path => ' '.repeat(path.length));
    const boundary = findBoundary(element);
    const limits = boundary.getBoundingClientRect();
    const isScrollable = getComputedStyle(boundary).overflowY === 'auto';
    for (const { 0: word, index } of prose.matchAll(/[^\s-]+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const { left, right, bottom, height } = range.getBoundingClientRect();
      if (range.getClientRects().length > 1) {
        violations.push(`"${word}" is split between lines`);
      } else if (
        left < Math.max(0, limits.left) - 1 ||
        right > Math.min(innerWidth, limits.right) + 1 ||
        (!isScrollable && bottom - height / 4 > limits.bottom)
      ) {
        violations.push(`"${word}" overflows`);
      }
    }
  }
  return violations;
}

/** Returns the color of each text, and the backgrounds behind it from the farthest to the nearest. */
export function collectTextColors() {
  return [...document.querySelectorAll<HTMLElement>('#phone [dir="auto"]')]
    .filter(element => element.checkVisibility() && /[\p{L}\p{N}]/u.test(element.innerText))
    .map(element => {
      const backgrounds: string[] = [];
      for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
        backgrounds.unshift(getComputedStyle(ancestor).backgroundColor);
      }
      return { text: element.innerText, color: getComputedStyle(element).color, backgrounds };
    });
}
