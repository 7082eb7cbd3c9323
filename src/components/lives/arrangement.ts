import type { Size } from './lifeStyles';

export interface Arrangement extends Size {
  perRow: number;
  gap: number;
}

const LONGEST_UNBROKEN_ROW = 5;

// Two rows must be this much larger to be worth breaking the line for.
const TWO_ROW_ADVANTAGE = 1.2;

/** The largest lives that fit a room, in one row or two. Sprites scale by whole numbers. */
export const arrangeLives = (
  count: number,
  art: Size,
  room: Size,
  pixelated: boolean
): Arrangement => {
  const gapCells = pixelated ? 1 : 0;
  const scaleFor = (rows: number): number => {
    const perRow = Math.ceil(count / rows);
    const fit = Math.min(
      room.width / (perRow * (art.width + gapCells) - gapCells),
      room.height / (rows * art.height)
    );
    return pixelated ? Math.floor(fit) : fit;
  };
  const rows =
    count > LONGEST_UNBROKEN_ROW &&
    scaleFor(2) > scaleFor(1) * TWO_ROW_ADVANTAGE
      ? 2
      : 1;
  const scale = pixelated ? Math.max(1, scaleFor(rows)) : scaleFor(rows);
  const perRow = Math.ceil(count / rows);
  const width = Math.floor(art.width * scale);
  const spare =
    Math.max(0, room.width - perRow * width) / Math.max(1, perRow - 1);
  return {
    perRow,
    width,
    height: Math.floor(art.height * scale),
    gap: Math.floor(Math.min(spare, width / 4)),
  };
};
