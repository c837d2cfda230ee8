import { screen } from '@testing-library/react-native';
import { type Box, layOut } from '../stand-ins/yoga';

const ROUNDING = 1.5;

const grows = ({ style }: Box): boolean => (style.flexGrow ?? style.flex ?? 0) > 0;
const shrinks = ({ style }: Box): boolean => (style.flexShrink ?? 0) > 0;

/** Yoga gives a basis of 0 to a row's only flexible child if it both grows and shrinks. A browser does not. */
function neverWraps({ style, children }: Box): boolean {
  const [first, ...others] = children.filter((child) => grows(child) || shrinks(child));
  return (
    style.flexWrap === 'wrap' && children.length > 1 && !!first && !others.length && grows(first) && shrinks(first)
  );
}

/** Shrinking to fit a low window is asked for. Otherwise it comes of Yoga applying `aspectRatio` before a maximum. */
function isOutOfShape(box: Box): boolean {
  return !shrinks(box) && Math.abs(box.width / Number(box.style.aspectRatio) - box.height) > ROUNDING;
}

/** React Native flattens a plain view away, and its children are then stacked among the backgrounds around it. */
function sinksAChild({ style, children }: Box): boolean {
  return (
    style.isolation !== 'isolate' &&
    children.some((child) => child.style.zIndex! < 0 && child.style.backgroundColor && !child.children.length)
  );
}

function faultsIn(box: Box, rightEdge: number): string[] {
  const { drawn, style, left, width, height, longestWord, children } = box;
  if (style.display === 'none') return [];
  const faults = {
    'a row that never wraps': neverWraps(box),
    'out of its shape': isOutOfShape(box),
    'a line behind its ground': sinksAChild(box),
    'narrower than a word': !drawn.props.numberOfLines && width + ROUNDING < Math.min(longestWord, rightEdge / 2),
    'words with no height': longestWord > 0 && height < ROUNDING,
    'words past the edge': longestWord > 0 && left + width > rightEdge + ROUNDING,
    'words outside a Text': drawn.type === 'View' && drawn.children?.some((child) => typeof child === 'string'),
  };
  const where = `${Math.round(width)} × ${Math.round(height)} “${box.text.trim().slice(0, 60)}”`;
  return [
    ...Object.entries(faults).flatMap(([fault, found]) => (found ? `${fault}: ${where}` : [])),
    ...children.flatMap((child) => faultsIn(child, drawn.props.horizontal ? Infinity : rightEdge)),
  ];
}

/** What a phone would draw wrongly on the screen as it stands, though a browser may draw it well. */
export async function layoutFaults(): Promise<string[]> {
  const window = await layOut(screen.toJSON()!);
  return faultsIn(window, window.width);
}
