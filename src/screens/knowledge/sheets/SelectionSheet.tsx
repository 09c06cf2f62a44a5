import Fuse from 'fuse.js';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowCard } from '../../../components/Card';
import { FormRowLayout } from '../../../components/FormRow';
import { Icon, type IconName } from '../../../components/Icon';
import { SheetHeader } from '../../../components/sheet/SheetHeader';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { SIZES } from '../../../theme/tokens';

const MAX_OPTION_COUNT_WITHOUT_FILTER = 8;
/** A sheet's content is not virtualized, so further options are reached through the filter. */
const MAX_VISIBLE_OPTION_COUNT = 40;
const FILTER_OPTIONS = {
  keys: ['label', 'description'],
  threshold: 0.2,
  ignoreLocation: true,
  ignoreDiacritics: true,
};

interface SelectionOption {
  id: string;
  icon: IconName;
  label: string;
  description?: string;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

interface SelectionSheetProps {
  title: string;
  options: SelectionOption[];
  emptyMessage: string;
}

/** A list of independent choices, each of which applies at once. */
export function SelectionSheet({ title, options, emptyMessage }: SelectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const [filterText, setFilterText] = useState('');
  const query = filterText.trim();
  const matches = query
    ? new Fuse(options, FILTER_OPTIONS).search(query).map(match => match.item)
    : options;

  return (
    <>
      <SheetHeader title={title} hasDoneButton />
      {options.length > MAX_OPTION_COUNT_WITHOUT_FILTER && (
        <RowCard isMuted>
          <TextField
            label={t('knowledge.filter')}
            value={filterText}
            onChangeText={setFilterText}
            autoCorrect={false}
            returnKeyType="search"
            style={styles.filter}
          />
        </RowCard>
      )}
      {matches.length > 0 ? (
        <RowCard isMuted>
          {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map(option => (
            <OptionRow key={option.id} {...option} label={option.label || t('common.untitled')} />
          ))}
        </RowCard>
      ) : (
        <Footnote message={query ? t('search.noMatchesTitle') : emptyMessage} />
      )}
      {matches.length > MAX_VISIBLE_OPTION_COUNT && (
        <Footnote message={t('knowledge.filterForMore')} />
      )}
    </>
  );
}

function OptionRow({ icon, label, description, isSelected, onChange }: SelectionOption): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={() => onChange(!isSelected)}
    >
      <FormRowLayout icon={icon} label={description ? `${label} · ${description}` : label}>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={22}
          color={isSelected ? 'primary' : 'mutedText'}
        />
      </FormRowLayout>
    </Touchable>
  );
}

function Footnote({ message }: { message: string }): ReactNode {
  return (
    <Text variant="control" color="mutedText" align="center" style={styles.footnote}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  filter: { minHeight: SIZES.touchTarget },
  footnote: { paddingVertical: 16 },
});
