import { StyleSheet } from 'react-native';

import { measureText } from './measureText';

const { Yoga } = globalThis;

// As ReactCommon's YogaLayoutableShadowNode has it: Yoga's own defaults, with all its errata.
const config = Yoga.Config.create();
config.setErrata(Yoga.ERRATA_ALL);
config.setPointScaleFactor(3);

const NUMBERS = /^(flex(Grow|Shrink|Basis)?|width|height|(min|max)(Width|Height)|aspectRatio)$/;
const SPACING = /^(margin|padding|border(?=.*Width))(\w*?)(Width)?$/;
const GUTTERS = { gap: 'all', rowGap: 'row', columnGap: 'column' };
const OFFSETS = { inset: 'all', top: 'top', right: 'right', bottom: 'bottom', left: 'left' };
const KEYWORDS = {
  alignContent: ['setAlignContent', 'align'],
  alignItems: ['setAlignItems', 'align'],
  alignSelf: ['setAlignSelf', 'align'],
  display: ['setDisplay', 'display'],
  flexDirection: ['setFlexDirection', 'flex-direction'],
  flexWrap: ['setFlexWrap', 'wrap'],
  justifyContent: ['setJustifyContent', 'justify'],
  overflow: ['setOverflow', 'overflow'],
  position: ['setPositionType', 'position-type'],
};

const capitalized = (word) => word[0].toUpperCase() + word.slice(1);
const constant = (kind, name) => Yoga[`${kind}-${name}`.replaceAll('-', '_').toUpperCase()];

function setStyle(node, name, value) {
  if (NUMBERS.test(name)) node[`set${capitalized(name)}`](value);
  else if (name in GUTTERS) node.setGap(constant('gutter', GUTTERS[name]), value);
  else if (name in OFFSETS) node.setPosition(constant('edge', OFFSETS[name]), value);
  else if (name in KEYWORDS) {
    const [setter, kind] = KEYWORDS[name];
    node[setter](constant(kind, value));
  } else if (SPACING.test(name)) {
    const [, kind, edge] = name.match(SPACING);
    node[`set${capitalized(kind)}`](constant('edge', edge || 'all'), value);
  }
}

function safeAreaPadding(style, edges, insets) {
  const padded = Object.keys(insets).filter((edge) => edges[edge] !== 'off');
  return Object.fromEntries(
    padded.map((edge) => {
      const name = `padding${capitalized(edge)}`;
      const axis = /top|bottom/.test(edge) ? style.paddingVertical : style.paddingHorizontal;
      return [name, insets[edge] + (style[name] ?? axis ?? style.padding ?? 0)];
    }),
  );
}

const isFlashListCell = (element) => element.props?.index !== undefined;

/** An element's style, with what its native side adds and Jest's stand-in for it doesn't. */
function styleOf(element, { insets }) {
  const { type, props, children } = element;
  const style = StyleSheet.flatten([props.style]);
  if (type === 'RCTScrollView') return { flexGrow: 1, flexShrink: 1, overflow: 'scroll', ...style };
  if (type === 'RCTSwitch') return { width: 51, height: 31, ...style };
  if (type === 'RNCSlider') return { ...style, width: '100%' };
  if (type === 'RNCSafeAreaView')
    return { ...style, ...safeAreaPadding(style, props.edges, insets) };
  // FlashList measures its cells to stack them, which comes to the same as a plain column.
  if (isFlashListCell(element) || children?.some(isFlashListCell)) return {};
  return style;
}

function childrenOf({ type, props, children }) {
  if (!children || type === 'Text') return [];
  if (type === 'RNSScreenStack') return children.slice(-1);
  if (type === 'RCTScrollView')
    return [{ ...children.at(-1), props: { style: props.contentContainerStyle } }];
  return children;
}

function build(element, phone) {
  const node = Yoga.Node.create(config);
  const style = styleOf(element, phone);
  for (const [name, value] of Object.entries(style)) {
    const isUnset =
      value === undefined || value === null || (value === 'auto' && NUMBERS.test(name));
    if (!isUnset) setStyle(node, name, value);
  }
  if (element.type === 'Text' || element.type === 'TextInput') {
    node.setMeasureFunc((width) =>
      measureText(element, phone.fontScale, Number.isNaN(width) ? Infinity : width),
    );
  }
  const children = childrenOf(element).map((child) => build(child, phone));
  children.forEach((child, index) => node.insertChild(child.node, index));
  return { element, style, node, children };
}

function place({ element, style, node, children }, parent) {
  const layout = node.getComputedLayout();
  const left = parent.left + layout.left;
  const top = parent.top + layout.top;
  const box = { left, top, right: left + layout.width, bottom: top + layout.height };
  return { element, style, box, children: children.map((child) => place(child, box)) };
}

/** Gives each element of a rendered tree its box on the phone's screen, before any scrolling. */
export function layOut(tree, phone) {
  const root = build({ type: 'View', props: {}, children: [tree].flat() }, phone);
  root.node.calculateLayout(phone.width, phone.height);
  const placed = place(root, { left: 0, top: 0 });
  root.node.freeRecursive();
  return placed;
}
