import { act } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { showToast } from '@/services/toasts';
import { drawingVerticesAtom } from '@/store/roomDraft';
import { createDocument, createNoteElement } from '@test/records';
import { renderAppHook } from '@test/render';

import { useElementTools } from '../useElementTools';
import { useRoomDrawing } from '../useRoomDrawing';

jest.mock('@/services/toasts');

it('refuses a floor plan on a full board before the picker opens', async () => {
  const importFloorplan = jest.fn();
  const document = createDocument(range(3000).map(() => createNoteElement()));
  const { result } = await renderAppHook(() => useElementTools({ importFloorplan }), { document });

  act(() => result.current.startAdding('floorplan'));

  expect(showToast).toHaveBeenLastCalledWith(expect.stringContaining('3,000 elements'));
  expect(importFloorplan).not.toHaveBeenCalled();
});

it('refuses vertex 101 when it is tapped', async () => {
  const { result, store } = await renderAppHook(useRoomDrawing, { document: createDocument() });
  const vertices = range(101).map((x) => ({ x, y: x % 2 }));
  store.set(drawingVerticesAtom, vertices.slice(0, 100));

  act(() => result.current.changeVertices(vertices));

  expect(showToast).toHaveBeenLastCalledWith(expect.stringContaining('100 corners'));
  expect(store.get(drawingVerticesAtom)).toHaveLength(100);
});
