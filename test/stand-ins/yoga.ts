import { Dimensions, StyleSheet, type TextStyle } from 'react-native';
import type { ReactTestRendererJSON as Drawn, ReactTestRendererNode } from 'react-test-renderer';
import type { Node, Yoga } from 'yoga-layout/load';

// An ES module around WebAssembly, which Node can load and Jest cannot.
const { loadYoga, ...enums } = process.getBuiltinModule('module').createRequire(__filename)(
  'yoga-layout/load',
) as typeof import('yoga-layout/load');
const { Edge, Errata, Gutter, MeasureMode } = enums;

/** A little under the average of Roboto and San Francisco, so that what does not fit here fits on no phone. */
const LETTER_EMS = 0.45;
const DEFAULT_FONT_SIZE = 14;

export interface Box {
  drawn: Drawn;
  style: TextStyle;
  /** From the window's edges. */
  left: number;
  top: number;
  width: number;
  height: number;
  text: string;
  /** Of a `Text`, and 0 for anything else. */
  longestWord: number;
  children: Box[];
}

export const everyBox = (box: Box): Box[] => [box, ...box.children.flatMap(everyBox)];

const plain = 'flex flexGrow flexShrink flexBasis width height minWidth minHeight maxWidth maxHeight aspectRatio';
const named = {
  flexDirection: enums.FlexDirection,
  flexWrap: enums.Wrap,
  justifyContent: enums.Justify,
  alignItems: enums.Align,
  alignSelf: enums.Align,
  alignContent: enums.Align,
  display: enums.Display,
  overflow: enums.Overflow,
  position: enums.PositionType,
};
const gutters = { gap: Gutter.All, rowGap: Gutter.Row, columnGap: Gutter.Column };

const capital = (name: string): string => name.replace(/(?:^|-)(\w)/g, (_, letter: string) => letter.toUpperCase());
const edge = (name?: string): number => Edge[capital(name || 'all') as 'All'];

function applyStyle(node: Node, name: string, value: never): void {
  const set = (what: string, ...values: unknown[]): void =>
    node[`set${capital(what)}` as 'setFlex'](...(values as [0]));
  const [, spacing, side] = /^(margin|padding)(\w*)$/.exec(name) ?? /^(border)(\w*)Width$/.exec(name) ?? [];
  if (plain.split(' ').includes(name)) set(name, value);
  else if (name in named)
    set(name === 'position' ? 'positionType' : name, named[name as 'display'][capital(value) as 'Flex'] ?? 0);
  else if (name in gutters) set('gap', gutters[name as 'gap'], value);
  else if (spacing) set(spacing, edge(side), value);
  else if (/^(top|right|bottom|left|start|end|inset)$/.test(name))
    set('position', edge(name.replace('inset', '')), value);
}

function textOf(drawn: ReactTestRendererNode): string {
  return typeof drawn === 'string' ? drawn : (drawn.children ?? []).map(textOf).join(drawn.type === 'Text' ? '' : ' ');
}

/** Gives the node the size of its words, with every letter equally wide, and answers the width of the longest. */
function measureText(node: Node, drawn: Drawn, { fontSize = DEFAULT_FONT_SIZE, lineHeight }: TextStyle): number {
  const { allowFontScaling = true, maxFontSizeMultiplier, numberOfLines } = drawn.props;
  const scale = allowFontScaling ? Math.min(Dimensions.get('window').fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const widthOf = (text: string): number => text.replace(/\p{M}/gu, '').length * fontSize * scale * LETTER_EMS;
  const text = textOf(drawn);
  node.setMeasureFunc((room, mode) => {
    const width = mode === MeasureMode.Undefined ? widthOf(text) : Math.min(room, widthOf(text));
    const lines = Math.min(Math.ceil(widthOf(text) / Math.max(width, 1)), numberOfLines || Infinity);
    return { width, height: lines * (lineHeight ?? fontSize) * scale };
  });
  return Math.max(...text.split(/[\s/-]/).map(widthOf));
}

function build(
  newNode: () => Node,
  drawn: Drawn,
): { node: Node; read: (parentLeft: number, parentTop: number) => Box } {
  const node = newNode();
  const style: TextStyle = StyleSheet.flatten(drawn.props.style) ?? {};
  for (const [name, value] of Object.entries(style)) if (value != null) applyStyle(node, name, value as never);
  const isText = drawn.type === 'Text';
  const longestWord = isText ? measureText(node, drawn, style) : 0;
  const inside = isText ? [] : (drawn.children ?? []).filter((child) => typeof child !== 'string');
  const children = inside.map((child) => build(newNode, asOnPhone(child)));
  children.forEach((child, index) => node.insertChild(child.node, index));

  function read(parentLeft: number, parentTop: number): Box {
    const { width, height, ...offset } = node.getComputedLayout();
    const [left, top] = [parentLeft + offset.left, parentTop + offset.top];
    const boxes = children.map((child) => child.read(left, top));
    return { drawn, style, left, top, width, height, text: textOf(drawn), longestWord, children: boxes };
  }
  return { node, read };
}

/** Adds the styles that the real components give themselves. FlashList could not measure its cells' room. */
function asOnPhone(drawn: Drawn): Drawn {
  if (drawn.type === 'Modal') return { ...drawn, props: { style: StyleSheet.absoluteFill } };
  if (drawn.type === 'KeyboardProvider') return { ...drawn, props: { style: { flex: 1 } } };
  if ('index' in drawn.props) return { ...drawn, props: { style: [drawn.props.style, { maxWidth: '100%' }] } };
  if (drawn.type !== 'RCTScrollView') return drawn;
  const { horizontal, style, contentContainerStyle } = drawn.props;
  const flexDirection = horizontal ? 'row' : 'column';
  const content = drawn.children!.at(-1) as Drawn;
  return {
    ...drawn,
    props: { horizontal, style: [{ flexGrow: 1, flexShrink: 1, flexDirection, overflow: 'scroll' }, style] },
    children: [{ ...content, props: { style: [{ flexDirection }, contentContainerStyle] } }],
  };
}

let loading: Promise<Yoga> | undefined;

/** Lays a rendered tree out in the window with Yoga, the phone's layout engine, set as React Native sets it. */
export async function layOut(tree: Drawn | Drawn[]): Promise<Box> {
  const yoga = await (loading ??= loadYoga());
  const config = yoga.Config.create();
  config.setErrata(Errata.All);
  const { width, height, scale } = Dimensions.get('window');
  config.setPointScaleFactor(scale);
  const window = { type: 'View', props: { style: { width, height } }, children: [tree].flat() };
  const { node, read } = build(() => yoga.Node.create(config), window);
  node.calculateLayout(width, height);
  const box = read(0, 0);
  node.freeRecursive();
  return box;
}
