import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, renderHook } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'jotai';
import type { PropsWithChildren, ReactElement } from 'react';

import type { BoardDocument } from '@/domain/records';
import { ScreenLayout } from '@/navigation/ScreenLayout';
import { startBoardSessionAtom } from '@/store/boardSession';
import { createAppStore } from '@/store/services';
import { startAppAtom } from '@/store/startup';

import { createBoard } from './records';
import { seedStorage, type StorageOptions } from './seedStorage';
import { advanceTime } from './timers';

const Stack = createNativeStackNavigator();

interface RenderOptions extends StorageOptions {
  /** The contents of a board that is stored and open. Without it no board is open. */
  document?: BoardDocument;
}

async function createEnvironment({ document, ...storageOptions }: RenderOptions) {
  const { services, repository } = await seedStorage(storageOptions);
  const store = createAppStore(services);
  const board = createBoard();
  if (document) {
    await repository.createBoard(board, document);
    store.set(startBoardSessionAtom, { board, document });
  }
  await store.set(startAppAtom);

  function Providers({ children }: PropsWithChildren) {
    return (
      <StoreProvider store={store}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test">{() => <ScreenLayout>{children}</ScreenLayout>}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </StoreProvider>
    );
  }

  return { wrapper: Providers, store, services, repository, board };
}

/** Renders `element` as the only screen of a started app, without loading the real screens. */
export async function renderComponent(element: ReactElement, options: RenderOptions = {}) {
  const { wrapper, ...environment } = await createEnvironment(options);
  render(element, { wrapper });
  await advanceTime(0);
  return environment;
}

/** Like `renderComponent`, for a hook. */
export async function renderAppHook<Result>(useHook: () => Result, options: RenderOptions = {}) {
  const { wrapper, ...environment } = await createEnvironment(options);
  const hook = renderHook(useHook, { wrapper });
  await advanceTime(0);
  return { ...hook, ...environment };
}
