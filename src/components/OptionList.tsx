import type { ReactNode } from 'react';
import { RowCard } from './Card';
import { FormRowLayout, type FormRowLayoutProps } from './FormRow';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface Option<Value> extends Pick<FormRowLayoutProps, 'label' | 'icon' | 'iconTint'> {
  value: Value;
}

interface OptionListProps<Value> {
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

export function OptionList<Value>({ options, value, onSelect }: OptionListProps<Value>): ReactNode {
  return (
    <RowCard isMuted>
      {options.map(({ value: optionValue, ...layoutProps }) => (
        <Touchable
          key={String(optionValue)}
          role="radio"
          aria-label={layoutProps.label}
          aria-checked={optionValue === value}
          onPress={() => onSelect(optionValue)}
        >
          <FormRowLayout {...layoutProps}>
            {optionValue === value && <Icon name="check-circle" size={22} color="primary" />}
          </FormRowLayout>
        </Touchable>
      ))}
    </RowCard>
  );
}
