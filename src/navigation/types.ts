import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { NoteElement } from '@/domain/records';

export type RootStackParamList = {
  Boards: undefined;
  Settings: undefined;
  Currency: undefined;
  Editor: { boardId: string };
  Cart: undefined;
  Labels: undefined;
  /** Without `elementId` the form creates an item. */
  ProductForm: { elementId?: string; mode: 'view' | 'edit' };
  /** Without `elementId` the form creates a note. */
  NoteEditor: { kind: NoteElement['kind']; elementId?: string };
  RoomEditor: undefined;
};

export type ScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
