import type { Board } from './records';

export const INITIAL_VIEWPORT = { x: 0, y: 0, zoom: 0.5 };

export function createNewBoard(id: string, name: string, now: number): Board {
  return {
    id,
    name,
    createdAt: now,
    updatedAt: now,
    thumbnailPath: null,
    viewport: INITIAL_VIEWPORT,
  };
}
