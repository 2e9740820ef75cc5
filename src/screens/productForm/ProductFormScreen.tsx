import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { SpfCard } from '../../components/form/SpfCard';
import { TextFieldCard } from '../../components/form/TextFieldCard';
import { useFormSheet } from '../../components/form/useFormSheet';
import { SheetScreen } from '../../components/layout/SheetScreen';
import { Note } from '../../components/Note';
import { ToggleButton } from '../../components/ToggleButton';
import { productInputSchema } from '../../domain/fieldSchemas';
import {
  MAX_PRODUCT_TEXT_LENGTH,
  PRODUCT_FORMS,
  type ProductInput,
  WATER_RESISTANT_MINUTES,
} from '../../domain/product';
import { useAppStore } from '../../hooks/useAppContext';
import { useRecords } from '../../hooks/useStoreState';
import type { RootScreenProps } from '../../navigation/routes';

const NEW_PRODUCT: ProductInput = {
  name: '',
  brand: '',
  spf: null,
  form: 'lotion',
  waterResistantMinutes: 0,
};

export function ProductFormScreen({ route }: RootScreenProps<'ProductForm'>): ReactNode {
  const { productId } = route.params;
  const { t } = useTranslation();
  const { products } = useAppStore();
  const product = useRecords('productsById').get(productId);
  const [isEditing] = useState(product !== undefined);
  const { control, handleSubmit, formState } = useForm<ProductInput>({
    mode: 'onChange',
    resolver: zodResolver(productInputSchema),
    defaultValues: product ?? NEW_PRODUCT,
  });
  const spfField = useController({ control, name: 'spf' }).field;
  const formField = useController({ control, name: 'form' }).field;
  const waterField = useController({ control, name: 'waterResistantMinutes' }).field;
  const sheet = useFormSheet(formState);

  return (
    <SheetScreen
      title={t(isEditing ? 'products.editTitle' : 'products.new')}
      onSave={handleSubmit(input =>
        sheet.saveAndClose(() => products.saveProduct(productId, input)),
      )}
    >
      {(['name', 'brand'] as const).map(name => (
        <TextFieldCard
          key={name}
          control={control}
          name={name}
          label={t(`products.${name}`)}
          placeholder={t(`products.${name}Placeholder`)}
          autoCapitalize="words"
          maxLength={MAX_PRODUCT_TEXT_LENGTH}
        />
      ))}
      <SpfCard value={spfField.value} onChange={spfField.onChange} />
      <Card title={t('products.form')}>
        <ChipGroup>
          {PRODUCT_FORMS.map(form => (
            <ToggleButton
              key={form}
              label={t(`products.formNames.${form}`)}
              isSelected={form === formField.value}
              onPress={() => formField.onChange(form)}
            />
          ))}
        </ChipGroup>
      </Card>
      <Card title={t('products.waterResistance')}>
        <ChipGroup>
          {WATER_RESISTANT_MINUTES.map(minutes => (
            <ToggleButton
              key={minutes}
              label={
                minutes === 0
                  ? t('products.notWaterResistant')
                  : t('common.duration.short.minutes', { count: minutes })
              }
              isSelected={minutes === waterField.value}
              onPress={() => waterField.onChange(minutes)}
            />
          ))}
        </ChipGroup>
        <Note icon="water" text={t('products.waterResistanceNote')} />
      </Card>
      {isEditing && product && (
        <Button
          variant="destructive"
          icon="trash-can"
          label={t('products.delete')}
          onPress={() =>
            sheet.confirmAndDelete(
              { title: t('products.deleteTitle'), message: t('products.deleteMessage') },
              () => products.deleteProduct(product),
            )
          }
        />
      )}
    </SheetScreen>
  );
}
