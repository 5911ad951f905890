import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';

import { CartList } from '@/components/cart/CartList';
import { CartTotal } from '@/components/cart/CartTotal';
import { CartIllustration } from '@/components/illustrations/CartIllustration';
import { NotSavedBanner } from '@/components/NotSavedBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { ScreenProps } from '@/navigation/types';
import { cartAtom } from '@/store/cart';

export function CartScreen({ navigation }: ScreenProps<'Cart'>) {
  const { groups } = useAtomValue(cartAtom);

  return (
    <Screen>
      <ScreenHeader
        title="Cart"
        action={
          <Button
            label="Labels"
            icon={Tags}
            variant="outline"
            size="small"
            onPress={() => navigation.navigate('Labels')}
          />
        }
      />
      <NotSavedBanner />
      {groups.length === 0 ? (
        <EmptyState
          illustration={<CartIllustration />}
          title="No items yet — add furniture on the board"
          message="Each item shows up here with its price, so you always know what the plan costs."
          action={
            <Button
              label="Add item"
              icon={Plus}
              onPress={() => navigation.navigate('ProductForm', { mode: 'edit' })}
            />
          }
        />
      ) : (
        <>
          <CartList groups={groups} />
          <CartTotal />
        </>
      )}
    </Screen>
  );
}
