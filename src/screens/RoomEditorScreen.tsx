import { yupResolver } from '@hookform/resolvers/yup';
import { Controller, useForm, useWatch, type FieldErrors } from 'react-hook-form';

import { RoomNameField } from '@/components/room/RoomNameField';
import { RoomPreview } from '@/components/room/RoomPreview';
import { VertexListField } from '@/components/room/VertexListField';
import { ColorPicker } from '@/components/ui/ColorPicker';
import { FormScreen } from '@/components/ui/FormScreen';
import { ROOM_COLORS } from '@/domain/colors';
import { createRoomSchema, type RoomFormValues } from '@/domain/schemas/room';
import { useRoomDraft } from '@/hooks/useRoomDraft';
import { showToast } from '@/services/toasts';

/** The vertex list cannot take focus, so its own message may be scrolled out of view. */
function showVerticesError({ vertices }: FieldErrors<RoomFormValues>) {
  if (vertices?.message) showToast(vertices.message);
}

export function RoomEditorScreen() {
  const { draft, isNew, isLocked, hasChanges, saveDraft, adjustOnBoard } = useRoomDraft();
  const { control, getValues, handleSubmit } = useForm({
    defaultValues: { name: draft.name, fillColor: draft.fillColor, vertices: draft.vertices },
    mode: 'onChange',
    resolver: yupResolver(createRoomSchema(draft.rotation)),
  });
  const [name, fillColor, vertices] = useWatch({
    control,
    name: ['name', 'fillColor', 'vertices'],
  });

  return (
    <FormScreen
      title={isNew ? 'New room' : 'Edit room'}
      isDirty={hasChanges({ name, fillColor, vertices })}
      onSave={handleSubmit(saveDraft, showVerticesError)}
    >
      <RoomPreview name={name} fillColor={fillColor} vertices={vertices} />
      <RoomNameField control={control} />
      <Controller
        control={control}
        name="fillColor"
        render={({ field: { value, onChange } }) => (
          <ColorPicker label="Colour" colors={ROOM_COLORS} value={value} onChange={onChange} />
        )}
      />
      <VertexListField
        control={control}
        isLocked={isLocked}
        onAdjust={() => adjustOnBoard(getValues())}
      />
    </FormScreen>
  );
}
