import Fuse from 'fuse.js';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Caption } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FormRowLayout } from '../../components/FormRow';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/screen/Screen';
import { buildInsetItem, type ListItem, ScreenList } from '../../components/screen/ScreenList';
import { SearchField } from '../../components/SearchField';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Touchable } from '../../components/Touchable';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { useFormatters } from '../../i18n/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { selectUser, updateUser } from '../../store/account';
import { GUTTERS } from '../../theme/tokens';
import { useHolidayCountries } from './useHolidays';

const SEARCH_OPTIONS = {
  keys: ['name', 'code'],
  threshold: 0.2,
  ignoreDiacritics: true,
};

export function HolidayCountryScreen({ navigation }: ScreenProps<'HolidayCountry'>): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { country: deviceCode } = useFormatters();
  const selectedCode = useSelector(state => selectUser(state).holidayCountry);
  const { items: countries, errorMessage, reload } = useHolidayCountries();
  const searchIndex = useMemo(() => new Fuse(countries, SEARCH_OPTIONS), [countries]);
  const [query, setQuery] = useState('');

  const buildItem = ({ code, name }: { code: string | null; name: string }): ListItem => ({
    key: code ?? 'none',
    element: (
      <Touchable
        role="radio"
        aria-label={name}
        aria-checked={code === selectedCode}
        onPress={() => {
          updateUser(store, { holidayCountry: code });
          navigation.goBack();
        }}
        style={styles.row}
      >
        <FormRowLayout label={name}>
          {code === selectedCode && <Icon name="check-circle" size={22} color="primary" />}
        </FormRowLayout>
      </Touchable>
    ),
  });

  const buildCountryItems = (): ListItem[] => {
    if (query.trim() !== '') {
      return searchIndex.search(query.trim()).map(result => buildItem(result.item));
    }
    const suggestedCodes = [selectedCode, deviceCode];
    return [
      { code: null, name: t('calendar.noHolidays') },
      ...countries.filter(country => suggestedCodes.includes(country.code)),
      ...countries.filter(country => !suggestedCodes.includes(country.code)),
    ].map(buildItem);
  };

  const renderPlaceholder = (): ReactNode => {
    if (countries.length > 0) {
      return (
        <EmptyState
          isCompact
          icon="magnify"
          title={t('calendar.noCountryTitle')}
          message={t('calendar.noCountryMessage')}
        />
      );
    }
    return errorMessage ? (
      <EmptyState
        isCompact
        isError
        icon="cloud-off-outline"
        title={t('calendar.countriesFailed')}
        message={errorMessage}
        actions={[{ label: t('common.retry'), onPress: reload }]}
      />
    ) : (
      <SkeletonRows />
    );
  };

  const countryItems = countries.length > 0 ? buildCountryItems() : [];
  const searchItem = buildInsetItem(
    'search',
    <SearchField label={t('calendar.searchCountries')} text={query} onChangeText={setQuery} />,
  );
  const creditItem = buildInsetItem('credit', <Caption>{t('calendar.holidayCredit')}</Caption>);
  const listItems =
    countryItems.length > 0
      ? [...countryItems, creditItem]
      : [{ key: 'placeholder', element: renderPlaceholder() }];

  return (
    <Screen title={t('calendar.holidays')}>
      <ScreenList items={[searchItem, ...listItems]} />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: GUTTERS.card + 12 } });
