import { useAtomValue } from 'jotai';

import { ProductDetails } from '@/components/product/ProductDetails';
import { ProductForm } from '@/components/product/ProductForm';
import { Button } from '@/components/ui/Button';
import { ModalHeader } from '@/components/ui/ModalHeader';
import { Screen } from '@/components/ui/Screen';
import { addProduct, editProduct } from '@/domain/actions/product';
import { convertProductToFormValues, NEW_PRODUCT_VALUES } from '@/domain/product/productForm';
import { useCommitAndClose } from '@/hooks/useCommitAndClose';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import type { ScreenProps } from '@/navigation/types';
import { labelsAtom, productsAtom } from '@/store/openBoard';
import { visibleCenterAtom } from '@/store/viewport';

export function ProductFormScreen({ navigation, route }: ScreenProps<'ProductForm'>) {
  const { elementId, mode } = route.params;
  const products = useAtomValue(productsAtom);
  const labels = useAtomValue(labelsAtom);
  const visibleCenter = useAtomValue(visibleCenterAtom);
  const { currency, languageTag } = useMoneyFormat();
  const commitAndClose = useCommitAndClose();

  if (elementId === undefined) {
    return (
      <ProductForm
        isNew
        defaultValues={NEW_PRODUCT_VALUES}
        onSave={(input) => commitAndClose(addProduct(input, visibleCenter))}
      />
    );
  }

  const product = products.get(elementId);
  if (!product) throw new Error(`elementId "${elementId}" is not an item of the open board`);

  if (mode === 'edit') {
    return (
      <ProductForm
        isNew={false}
        defaultValues={convertProductToFormValues(product, labels, currency, languageTag)}
        onSave={(input) => commitAndClose(editProduct(elementId, input))}
      />
    );
  }

  // The fields open above the details, so that Save and Cancel return here.
  const openFields = () => {
    // The second tap of a double tap arrives when this screen has lost focus.
    if (navigation.isFocused()) navigation.push('ProductForm', { elementId, mode: 'edit' });
  };

  return (
    <Screen>
      <ModalHeader
        title="Item"
        closeLabel="Close"
        action={<Button label="Edit" size="small" onPress={openFields} />}
      />
      <ProductDetails elementId={elementId} product={product} />
    </Screen>
  );
}
