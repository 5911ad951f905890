import { getCorners } from '../../geometry/frame';
import { createRoomSchema } from '../room';

const roomSchema = createRoomSchema(0);
const vertices = getCorners({ x: 0, y: 0, width: 400, height: 300, rotation: 0 });
const VALUES = { name: 'Kitchen', fillColor: '#EDB98A', vertices };

describe('createRoomSchema', () => {
  it.each([
    ['an empty name', '', ''],
    ['40 characters inside whitespace', ` ${'a'.repeat(40)} `, 'a'.repeat(40)],
  ])('accepts %s', (_description, name, expectedName) => {
    expect(roomSchema.validateSync({ ...VALUES, name }).name).toBe(expectedName);
  });

  it('rejects a name of 41 characters', () => {
    expect(() => roomSchema.validateSync({ ...VALUES, name: 'a'.repeat(41) })).toThrow(
      'Use 40 characters or fewer',
    );
  });

  it('rejects invalid vertices with their message', () => {
    expect(() => roomSchema.validateSync({ ...VALUES, vertices: vertices.slice(2) })).toThrow(
      'A room needs at least 3 corners.',
    );
  });
});
