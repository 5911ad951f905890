import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes the calling screen. A double tap does not close a second one. */
export function useCloseScreen() {
  const navigation = useNavigation();

  return (): void => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
