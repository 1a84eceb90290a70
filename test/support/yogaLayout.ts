/** Lays out rendered views with Yoga, React Native's layout engine. Text sizes are estimates. */
import { type FlexStyle, StyleSheet, type TextStyle } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import {
  Align,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  loadYoga,
  type Node,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

type Length = number | `${number}%` | undefined;

export const WINDOW_SIZE = { width: 360, height: 740 };
const CHARACTER_WIDTH_EM = 0.55;
const EDGES_BY_SUFFIX = {
  '': Edge.All,
  Horizontal: Edge.Horizontal,
  Vertical: Edge.Vertical,
  Top: Edge.Top,
  Right: Edge.Right,
  Bottom: Edge.Bottom,
  Left: Edge.Left,
};

function getStyle(element: ReactTestInstance): TextStyle {
  return StyleSheet.flatten(element.props.style) ?? {};
}

function applyLengths(node: Node, lengths: Record<string, Length>) {
  node.setWidth(lengths.width);
  node.setMinWidth(lengths.minWidth);
  node.setMaxWidth(lengths.maxWidth);
  node.setHeight(lengths.height);
  node.setMinHeight(lengths.minHeight);
  node.setMaxHeight(lengths.maxHeight);
  node.setFlexBasis(lengths.flexBasis);
  node.setGap(Gutter.Row, lengths.rowGap);
  node.setGap(Gutter.Column, lengths.columnGap);
  for (const [suffix, edge] of Object.entries(EDGES_BY_SUFFIX)) {
    node.setMargin(edge, lengths[`margin${suffix}`]);
    node.setPadding(edge, lengths[`padding${suffix}`]);
    node.setPosition(edge, lengths[suffix.toLowerCase() || 'inset']);
  }
}

/** Only sizes are computed, and every alignment except stretch gives the same ones. */
function applyFlexStyle(node: Node, style: TextStyle) {
  const toAlign = (alignment: string) => (alignment === 'stretch' ? Align.Stretch : Align.Center);
  node.setFlex(style.flex);
  node.setFlexGrow(style.flexGrow);
  node.setFlexShrink(style.flexShrink);
  if (style.flexDirection === 'row') node.setFlexDirection(FlexDirection.Row);
  if (style.flexWrap === 'wrap') node.setFlexWrap(Wrap.Wrap);
  if (style.alignItems) node.setAlignItems(toAlign(style.alignItems));
  if (style.alignSelf) node.setAlignSelf(toAlign(style.alignSelf));
  if (style.position === 'absolute') node.setPositionType(PositionType.Absolute);
  if (style.overflow === 'scroll') node.setOverflow(Overflow.Scroll);
}

/** Returns the style that the real component has and its Jest mock omits. */
function getBaseStyle({ type, props }: ReactTestInstance): FlexStyle {
  if (String(type) === 'Modal') return { position: 'absolute', ...WINDOW_SIZE };
  if (String(type) !== 'RCTScrollView') return {};
  const flexDirection = props.horizontal ? 'row' : 'column';
  return { flexDirection, flexGrow: 1, flexShrink: 1, overflow: 'scroll' };
}

function getText(element: ReactTestInstance | string): string {
  return typeof element === 'string' ? element : element.children.map(getText).join('');
}

function estimateTextSize(element: ReactTestInstance, availableWidth: number) {
  const { fontSize = 14, lineHeight = fontSize } = getStyle(element);
  const lineWidth = getText(element).length * fontSize * CHARACTER_WIDTH_EM;
  // availableWidth is NaN when the width is unconstrained.
  if (!(lineWidth > availableWidth)) return { width: lineWidth, height: lineHeight };
  const lineCount = Math.ceil(lineWidth / Math.max(availableWidth, fontSize));
  const { numberOfLines = lineCount } = element.props;
  return { width: availableWidth, height: Math.min(lineCount, numberOfLines) * lineHeight };
}

function listHostChildren(element: ReactTestInstance): ReactTestInstance[] {
  return element.children.flatMap((child: ReactTestInstance | string) => {
    if (typeof child === 'string') return [];
    return typeof child.type === 'string' ? child : listHostChildren(child);
  });
}

function getRoot(element: ReactTestInstance): ReactTestInstance {
  return element.parent ? getRoot(element.parent) : element;
}

/** Returns the size of targetElement in a window of WINDOW_SIZE. */
export async function measureElement(targetElement: ReactTestInstance) {
  const yoga = await loadYoga();
  const config = yoga.Config.create();
  // React Native's default. Unlike in CSS, a child that grows stretches a parent of automatic size.
  config.setErrata(Errata.All);
  const nodesByElement = new Map<ReactTestInstance, Node>();

  function buildNode(element: ReactTestInstance, contentContainerStyle?: FlexStyle): Node {
    const node = yoga.Node.create(config);
    const style = { ...getBaseStyle(element), ...contentContainerStyle, ...getStyle(element) };
    applyLengths(node, style as Record<string, Length>);
    applyFlexStyle(node, style);
    if (String(element.type) === 'Text') {
      node.setMeasureFunc((availableWidth) => estimateTextSize(element, availableWidth));
    } else {
      listHostChildren(element).forEach((child, index) =>
        node.insertChild(buildNode(child, element.props.contentContainerStyle), index),
      );
    }
    nodesByElement.set(element, node);
    return node;
  }

  buildNode(getRoot(targetElement)).calculateLayout(WINDOW_SIZE.width, WINDOW_SIZE.height);
  const { width, height } = nodesByElement.get(targetElement)!.getComputedLayout();
  return { width, height };
}
