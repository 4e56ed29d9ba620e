import { layOut } from './layOut';
import { letterSize, textOf } from './measureText';
import { TOUCH_SIZE } from '../../src/ui/theme';

/** WCAG's least target. A switch, or a face on a crowded stage, is smaller than a button. */
const LEAST_CONTROL_SIZE = 24;
/** A longer word, such as an address, may break. */
const LONGEST_WORD = 10;
/** What must show of a line that may end in an ellipsis. */
const LEAST_LETTERS = 4;
const ROUNDING = 1;

const NATIVE_CONTROLS = ['TextInput', 'RCTSwitch', 'RNCSlider'];

const widthOf = (box) => box.right - box.left;
const heightOf = (box) => box.bottom - box.top;
const shortSideOf = (box) => Math.min(widthOf(box), heightOf(box));

const intersect = (a, b) => ({
  left: Math.max(a.left, b.left),
  top: Math.max(a.top, b.top),
  right: Math.min(a.right, b.right),
  bottom: Math.min(a.bottom, b.bottom),
});

const contains = (outer, inner) =>
  Object.entries(intersect(outer, inner)).every(
    ([edge, at]) => Math.abs(at - inner[edge]) <= ROUNDING,
  );

// One that is hidden from screen readers, such as a swipe's, lies under another on purpose.
const isControl = ({ element: { type, props }, hidden }) =>
  !hidden && (NATIVE_CONTROLS.includes(type) || props.onClick !== undefined);
// Paper moves a field's label into place with a transform, which is no part of layout.
const isText = ({ element, style }) => element.type === 'Text' && !style.transform;
const scrolls = ({ style }) => style.overflow === 'scroll';

function nameOf(view) {
  const { props, type } = view.element;
  if (scrolls(view)) return 'a scrolling area';
  return `“${props['aria-label'] ?? props.accessibilityLabel ?? (textOf(view.element) || type)}”`;
}

/** Lists each view with the area that it scrolls in, and the `reach` in which it can be seen. */
function flatten(view, reach, scroller, inHidden) {
  if (view.style.display === 'none') return [];
  const hidden = inHidden || view.element.props['aria-hidden'];
  const clips = scrolls(view) || view.style.overflow === 'hidden';
  const inner = clips ? intersect(reach, view.box) : reach;
  // Nothing can be scrolled to through a slit.
  if (scrolls(view) && heightOf(inner) >= TOUCH_SIZE) {
    inner.bottom += Math.max(0, view.children[0].box.bottom - view.box.bottom);
  }
  return [
    { ...view, reach, scroller, hidden },
    ...view.children.flatMap((child) =>
      flatten(child, inner, scrolls(view) ? view : scroller, hidden),
    ),
  ];
}

function lettersToShow(element) {
  const { adjustsFontSizeToFit, numberOfLines, testID } = element.props;
  const text = textOf(element);
  if (adjustsFontSizeToFit) return 1;
  if (testID === 'button-text') return text.length;
  const longestWord = Math.max(...text.split(/\s/).map((word) => [...word].length));
  return Math.min(longestWord, numberOfLines ? LEAST_LETTERS : LONGEST_WORD);
}

function isCollapsed(view, { fontScale }) {
  const { element, box } = view;
  if (isControl(view)) return shortSideOf(box) < LEAST_CONTROL_SIZE;
  return widthOf(box) + ROUNDING < lettersToShow(element) * letterSize(element, fontScale).width;
}

function covers(upper, lower) {
  // As a card's menu button is on the card.
  const isPartOfIt = contains(lower.box, upper.box) && widthOf(upper.box) < widthOf(lower.box) / 2;
  const overlaps = shortSideOf(intersect(upper.box, lower.box)) > ROUNDING;
  return upper.scroller === lower.scroller && overlaps && !isPartOfIt;
}

/** Says which controls and words of the front screen or dialog can't be used on this phone. */
export function layoutFaults(tree, phone) {
  const { width, height, insets } = phone;
  const safeArea = { ...insets, right: width - insets.right, bottom: height - insets.bottom };
  const root = layOut(tree, phone);
  const all = flatten(root, safeArea);
  const dialog = all.findLast(({ element }) => element.props.accessibilityViewIsModal);
  const isBackdrop = (view) => contains(view.box, root.box);
  const views = (dialog ? flatten(dialog, safeArea) : all).filter((view) => !isBackdrop(view));

  const faults = [];
  for (const view of views.filter((each) => isControl(each) || isText(each))) {
    if (isCollapsed(view, phone)) faults.push(`${nameOf(view)} is collapsed`);
    else if (!contains(view.reach, view.box)) faults.push(`${nameOf(view)} is off the screen`);
  }
  const touchable = views.filter((view) => isControl(view) || scrolls(view));
  touchable.forEach((lower, index) => {
    const upper = touchable.slice(index + 1).find((later) => covers(later, lower));
    if (upper) faults.push(`${nameOf(lower)} is under ${nameOf(upper)}`);
  });
  return faults;
}
