/** The share of a drag that moves the first or last page outwards. */
const OVERSCROLL_RATIO = 0.25;
/** A release counts as if the finger kept its velocity for this time. */
const PROJECTION_SECONDS = 0.2;
const PAGE_CHANGE_THRESHOLD = 0.25;

export interface PagePosition {
  index: number;
  count: number;
}

export function hasPage({ count }: PagePosition, index: number): boolean {
  'worklet';
  return index >= 0 && index < count;
}

/** Returns a fractional page index. `translation` is in pages, and negative towards the next page. */
export function getDraggedIndex(position: PagePosition, translation: number): number {
  'worklet';
  const hasAdjacentPage = hasPage(position, position.index - Math.sign(translation));
  return position.index - translation * (hasAdjacentPage ? 1 : OVERSCROLL_RATIO);
}

/** Returns the current or an adjacent page index. `velocity` is in pages per second. */
export function getReleasedIndex(position: PagePosition, translation: number, velocity: number): number {
  'worklet';
  const direction = Math.sign(translation);
  const projectedDistance = (translation + velocity * PROJECTION_SECONDS) * direction;
  const adjacentIndex = position.index - direction;
  const isPageChange = projectedDistance > PAGE_CHANGE_THRESHOLD && hasPage(position, adjacentIndex);
  return isPageChange ? adjacentIndex : position.index;
}
