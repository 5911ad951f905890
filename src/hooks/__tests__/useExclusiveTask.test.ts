import { act, renderHook } from '@testing-library/react-native';

import { useExclusiveTask } from '../useExclusiveTask';

describe('useExclusiveTask', () => {
  it('ignores a call made while the task runs', async () => {
    const { result } = renderHook(() => useExclusiveTask(async (value: string) => value));
    const { runTask } = result.current;

    const results = await act(() => Promise.all([runTask('first'), runTask('second')]));

    expect(results).toEqual(['first', null]);
  });

  it('accepts a call after the task has rejected', async () => {
    const task = jest.fn().mockRejectedValueOnce(new Error('failure')).mockResolvedValue('success');
    const { result } = renderHook(() => useExclusiveTask(task));
    await act(() => Promise.allSettled([result.current.runTask()]));

    const secondResult = await act(() => result.current.runTask());

    expect(secondResult).toBe('success');
  });
});
