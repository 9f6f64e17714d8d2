import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CaseSelection } from '../../hooks/useCaseSelection';
import { Button, StackHeader, useAndroidBackButton } from '../common';

export function SelectionHeader({ selection }: { selection: CaseSelection }) {
  const { t } = useTranslation('cases');
  useAndroidBackButton(useIsFocused(), selection.endSelection);
  return (
    <StackHeader
      title={t('selection.count', { count: selection.caseIds.length })}
      backVariant="close"
      onBack={selection.endSelection}
      right={
        <Button
          variant="text"
          size="small"
          label={t('selection.selectAll')}
          onPress={selection.selectAllCases}
        />
      }
    />
  );
}
