import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ListRow } from '../../../components/ui';
import { describeCost } from '../cost-text';
import { useSheet } from '../useSheet';
import { CostSheet } from './CostSheet';

/** The row of an editor whose form has the fields `costMinor` and `costMode`. */
export function CostRow({ currency }) {
  const { t } = useTranslation('costs');
  const { setValue } = useFormContext();
  const [costMinor, costMode] = useWatch({ name: ['costMinor', 'costMode'] });
  const { sheet, openSheet } = useSheet();
  const cost = { costMinor, costMode };

  function editCost() {
    Keyboard.dismiss();
    openSheet();
  }

  const setCost = (newCost) =>
    Object.entries(newCost).forEach(([name, value]) =>
      setValue(name, value, { shouldDirty: true }),
    );

  return (
    <>
      <ListRow
        title={t('cost.title')}
        subtitle={costMinor === null ? t('cost.unsetHint') : describeCost(cost, currency)}
        onPress={editCost}
      />
      {sheet && (
        <CostSheet
          key={sheet.key}
          {...sheet.props}
          cost={cost}
          currency={currency}
          submitLabel={t('common:actions.done')}
          onSave={setCost}
        />
      )}
    </>
  );
}
