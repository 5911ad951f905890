import { mixed, object, string, type InferType } from 'yup';

import type { Point } from '../geometry/types';
import { MAX_ROOM_NAME_LENGTH } from '../limits';
import { findVerticesError } from '../roomDraft';
import { createTextSchema } from '../text';

/** The size limit applies along the room's own axes, so it depends on `rotation`. */
export function createRoomSchema(rotation: number) {
  return object({
    name: createTextSchema(MAX_ROOM_NAME_LENGTH),
    fillColor: string().required(),
    vertices: mixed<readonly Point[]>()
      .required()
      .test('roomShape', (vertices, { createError }) => {
        const message = findVerticesError(vertices, rotation);
        return message === null || createError({ message });
      }),
  });
}

export type RoomFormValues = InferType<ReturnType<typeof createRoomSchema>>;
