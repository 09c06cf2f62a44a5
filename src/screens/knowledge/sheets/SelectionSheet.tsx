import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormRowLayout } from '../../../components/FormRow';
import { Icon, type IconName } from '../../../components/Icon';
import { type SearchableItem, SearchableList } from '../../../components/sheet/SearchableList';
import { SheetHeader } from '../../../components/sheet/SheetHeader';
import { Touchable } from '../../../components/Touchable';

interface SelectionOption extends SearchableItem {
  icon: IconName;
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
  return (
    <>
      <SheetHeader title={title} hasDoneButton />
      <SearchableList
        items={options}
        emptyMessage={emptyMessage}
        renderRow={option => <OptionRow {...option} />}
      />
    </>
  );
}

function OptionRow({ icon, label, description, isSelected, onChange }: SelectionOption): ReactNode {
  const { t } = useTranslation();
  const title = label || t('common.untitled');
  return (
    <Touchable
      role="checkbox"
      aria-label={title}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={() => onChange(!isSelected)}
    >
      <FormRowLayout icon={icon} label={description ? `${title} · ${description}` : title}>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={22}
          color={isSelected ? 'primary' : 'mutedText'}
        />
      </FormRowLayout>
    </Touchable>
  );
}
