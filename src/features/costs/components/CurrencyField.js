import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  Banner,
  EmptyState,
  Icon,
  ListItem,
  ListRow,
  PickerField,
  SearchField,
  Sheet,
  VirtualizedList,
} from '../../../components/ui';
import { filterByWords } from '../../../lib/search';
import { joinParts } from '../../occurrences/occurrence-text';

const describeCodeAndSymbol = ({ code, symbol }) => joinParts(uniq([code, symbol]));

function CurrencyList({ currencies, selectedCode, onSelect }) {
  const { t } = useTranslation('costs', { keyPrefix: 'settings' });
  const [searchText, setSearchText] = useState('');
  const matches = filterByWords(
    sortBy(currencies, ({ code }) => code !== selectedCode),
    searchText,
    (currency) => `${currency.name} ${describeCodeAndSymbol(currency)}`,
  );
  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('currencySearch')}
      />
      <VirtualizedList
        // New results reset the scroll offset.
        key={searchText}
        data={matches}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item, index }) => (
          <ListItem index={index} count={matches.length}>
            <ListRow
              role="radio"
              aria-checked={item.code === selectedCode}
              title={item.name}
              subtitle={describeCodeAndSymbol(item)}
              trailing={item.code === selectedCode && <Icon name="check" tone="accent" />}
              showChevron={false}
              onPress={() => onSelect(item.code)}
            />
          </ListItem>
        )}
        ListEmptyComponent={<EmptyState icon="search" title={t('noCurrency')} />}
      />
    </>
  );
}

export function CurrencyField({ control, settings }) {
  const { t } = useTranslation('costs', { keyPrefix: 'settings' });
  const { field, fieldState } = useController({ control, name: 'currencyCode' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { currencies, isCurrencyLocked } = settings;
  const currency = currencies.find(({ code }) => code === field.value);
  const isChanged = field.value !== settings.currencyCode;

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function selectCurrency(code) {
    field.onChange(code);
    setIsSheetVisible(false);
  }

  return (
    <>
      <PickerField
        label={t('currencyCode')}
        icon={isCurrencyLocked ? 'lock' : 'globe'}
        value={joinParts([currency?.name, field.value])}
        hint={t(isCurrencyLocked ? 'currencyLocked' : 'currencyHint')}
        error={fieldState.error?.message}
        // Enabled while `isChanged`, so that a selection made before the lock can be reverted.
        disabled={isCurrencyLocked && !isChanged}
        onPress={openSheet}
      />
      {isChanged && <Banner tone="info" message={t('currencyChange')} />}
      <Sheet
        visible={isSheetVisible}
        title={t('currencyCode')}
        scrollable={false}
        fullHeight
        onClose={() => setIsSheetVisible(false)}
      >
        <CurrencyList
          currencies={currencies}
          selectedCode={field.value}
          onSelect={selectCurrency}
        />
      </Sheet>
    </>
  );
}
