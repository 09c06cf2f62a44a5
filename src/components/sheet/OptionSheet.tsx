import type { ReactNode } from 'react';
import { type Option, OptionList } from '../OptionList';
import { useCloseSheet } from './sheetContexts';
import { SheetHeader } from './SheetHeader';

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** A single choice that closes the sheet. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
}: OptionSheetProps<Value>): ReactNode {
  const closeSheet = useCloseSheet();
  return (
    <>
      <SheetHeader title={title} />
      <OptionList
        options={options}
        value={value}
        onSelect={selectedValue => {
          closeSheet();
          onSelect(selectedValue);
        }}
      />
    </>
  );
}
