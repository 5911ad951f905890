import {
  createNavigationContainerRef,
  NavigationContainer,
  StackActions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { mockAndroidBack } from '@test/androidBack';
import { pressButton } from '@test/interactions';
import { advanceTime } from '@test/timers';

import { FormScreen } from '../FormScreen';
import { OverlayHost } from '../OverlayHost';

const Stack = createNativeStackNavigator();

async function renderForm({ isDirty }: { isDirty: boolean }) {
  const navigation = createNavigationContainerRef();
  const onSave = jest.fn();
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={View} />
        <Stack.Screen name="Form">
          {() => (
            <OverlayHost>
              <FormScreen title="New item" isDirty={isDirty} onSave={onSave} />
            </OverlayHost>
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  act(() => navigation.dispatch(StackActions.push('Form')));
  await advanceTime(0);

  return {
    onSave,
    getRouteName: () => navigation.getCurrentRoute()?.name,
    dismissBySwipe: () => act(() => navigation.dispatch(StackActions.pop())),
  };
}

describe('FormScreen', () => {
  it('calls onSave for Save', async () => {
    const { onSave } = await renderForm({ isDirty: true });

    await pressButton('Save');

    expect(onSave).toHaveBeenCalledTimes(1);
  });

  it('closes a dirty form at once for Cancel', async () => {
    const { getRouteName } = await renderForm({ isDirty: true });

    await pressButton('Cancel');

    expect(getRouteName()).toBe('Home');
  });

  it('closes a pristine form for a swipe', async () => {
    const { getRouteName, dismissBySwipe } = await renderForm({ isDirty: false });

    dismissBySwipe();

    expect(getRouteName()).toBe('Home');
  });

  it("asks before Android's back button closes a dirty form", async () => {
    const { pressBack } = mockAndroidBack();
    await renderForm({ isDirty: true });

    pressBack();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it.each([
    ['Form', 'Keep editing'],
    ['Home', 'Discard'],
  ])('is on %s after a swipe on a dirty form and %s', async (expectedRoute, buttonName) => {
    const { getRouteName, dismissBySwipe } = await renderForm({ isDirty: true });

    dismissBySwipe();
    await pressButton(buttonName);

    expect(getRouteName()).toBe(expectedRoute);
  });
});
