import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BoardsScreen } from '@/screens/BoardsScreen';
import { CartScreen } from '@/screens/CartScreen';
import { CurrencyScreen } from '@/screens/CurrencyScreen';
import { EditorScreen } from '@/screens/EditorScreen';
import { LabelsScreen } from '@/screens/LabelsScreen';
import { NoteEditorScreen } from '@/screens/NoteEditorScreen';
import { ProductFormScreen } from '@/screens/ProductFormScreen';
import { RoomEditorScreen } from '@/screens/RoomEditorScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { useTheme } from '@/theme';

import { ScreenLayout } from './ScreenLayout';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** With `getComponent` and inline requires, a screen's modules are evaluated when it first opens. */
export function RootNavigator({ initialState }: { initialState?: InitialState }) {
  const { isDark, colors } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
      >
        <Stack.Screen name="Boards" getComponent={() => BoardsScreen} />
        {/* The iOS back swipe would compete with panning the canvas. */}
        <Stack.Screen
          name="Editor"
          getComponent={() => EditorScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="Currency" getComponent={() => CurrencyScreen} />
        <Stack.Screen name="Cart" getComponent={() => CartScreen} />
        <Stack.Screen name="Labels" getComponent={() => LabelsScreen} />
        <Stack.Group screenOptions={{ presentation: 'modal' }}>
          <Stack.Screen name="ProductForm" getComponent={() => ProductFormScreen} />
          <Stack.Screen name="NoteEditor" getComponent={() => NoteEditorScreen} />
          <Stack.Screen name="RoomEditor" getComponent={() => RoomEditorScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
