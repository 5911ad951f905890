import type { HistoryEntry } from '../history';
import type { BoardDocument } from '../records';

/** Everything that an action reads. Time and ids are passed in, so that actions stay pure. */
export interface ActionContext {
  readonly document: BoardDocument;
  readonly now: number;
  readonly createId: () => string;
  readonly snapToGrid: boolean;
}

/** Returns `null` if it changes nothing. Throws a `UserFacingError` if it exceeds a limit. */
export type BoardAction = (context: ActionContext) => HistoryEntry | null;
