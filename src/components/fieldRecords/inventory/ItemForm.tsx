import type { RowSet } from '@jurat/domain/model/rowSet';
import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useSession } from '../../../context/SessionContext';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import {
  Banner,
  BottomBar,
  Button,
  ChoiceGrid,
  Columns,
  DestructiveButton,
  DiscardDialog,
  FormScreen,
  FormTextField,
  StackHeader,
} from '../../common';
import { AccessRemovedBanner } from '../AccessRemovedBanner';
import { useAnnouncement } from '../../common/useAnnouncement';
import { AmbiguousAmountSheet } from './AmbiguousAmountSheet';
import { ItemPhotoField } from './ItemPhotoField';
import { useInventorySummary } from './useInventorySummary';
import { useItemForm, type ItemFormOptions } from './useItemForm';

interface ItemFormProps extends ItemFormOptions {
  rows: RowSet;
  hasSavedPreviousItem: boolean;
  onAddAnother: () => void;
}

export function ItemForm({ rows, hasSavedPreviousItem, onAddAnother, ...options }: ItemFormProps) {
  const { t } = useTranslation(['fieldRecords', 'common']);
  const navigation = useNavigation();
  const { writer } = useSession();
  const { caseId, item } = options;
  const summary = useInventorySummary(rows.inventoryItems);
  const form = useItemForm(options);
  const { control, currency, currencyOptions, isSaving, ambiguousAmount, submitForm } = form;
  const { field: photoField } = useController({ control, name: 'photoId' });
  const guard = useDiscardGuard(form.isDirty);
  const savedMessage = hasSavedPreviousItem ? t('inventory.saved') : undefined;
  useAnnouncement(savedMessage);

  function closeForm() {
    guard.disableGuard();
    navigation.goBack();
  }

  const footer = (
    <BottomBar>
      <View style={styles.buttons}>
        {!item && (
          <Button
            variant="tonal"
            label={t('inventory.saveAndAdd')}
            disabled={isSaving}
            style={styles.button}
            onPress={() => submitForm(onAddAnother)}
          />
        )}
        <Button
          label={t('common:actions.save')}
          disabled={isSaving}
          style={styles.button}
          onPress={() => submitForm(closeForm)}
        />
      </View>
    </BottomBar>
  );

  return (
    <FormScreen
      header={
        <StackHeader
          backVariant="close"
          title={t(item ? 'inventory.edit' : 'inventory.add')}
          subtitle={summary && `${summary.countText} · ${summary.totalText}`}
          onBack={navigation.goBack}
        />
      }
      footer={footer}
    >
      {/* Not a toast, which would cover the field that is typed in next. */}
      {savedMessage && <Banner colorVariant="green" message={savedMessage} />}
      <AccessRemovedBanner caseId={caseId} />
      <FormTextField
        control={control}
        name="description"
        label={t('inventory.description')}
        placeholder={t('inventory.descriptionPlaceholder')}
        autoFocus={!item}
      />
      <Columns>
        <FormTextField
          control={control}
          name="quantity"
          label={t('inventory.quantity')}
          keyboardType="number-pad"
          selectTextOnFocus
        />
        <FormTextField
          control={control}
          name="unitValue"
          label={t('inventory.unitValue')}
          hint={t('inventory.unitValueHint', { currency })}
          keyboardType="decimal-pad"
        />
      </Columns>
      {currencyOptions.length > 1 && (
        <ChoiceGrid
          label={t('inventory.currency')}
          hint={t('inventory.currencyHint')}
          options={currencyOptions.map(value => ({ value, title: value }))}
          value={currency}
          onChange={form.setCurrency}
        />
      )}
      <FormTextField
        control={control}
        name="serialNumber"
        label={t('inventory.serialNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ItemPhotoField
        caseId={caseId}
        photos={rows.photos}
        value={photoField.value}
        onChange={photoField.onChange}
      />
      {item && (
        <DestructiveButton
          icon="trash-can-outline"
          label={t('inventory.remove.action')}
          dialog={{
            title: t('inventory.remove.title'),
            message: t('inventory.remove.message'),
            confirmLabel: t('common:actions.remove'),
          }}
          onConfirm={() => writer.commitMutation('inventoryItem.delete', { id: item.id, caseId })}
          onSuccess={closeForm}
        />
      )}
      {ambiguousAmount && (
        <AmbiguousAmountSheet amount={ambiguousAmount} onClose={form.clearAmbiguousAmount} />
      )}
      <DiscardDialog {...guard.dialogProps} />
    </FormScreen>
  );
}

// Each button is as wide as its label needs, so that both fit on one line above the keyboard.
const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
