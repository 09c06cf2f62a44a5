import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FormRowLayout } from '../FormRow';
import type { Action } from '../IconButton';
import { Touchable } from '../Touchable';
import { useCloseSheet } from './sheetContexts';
import { SheetHeader } from './SheetHeader';

export function MenuSheet({ title, actions }: { title: string; actions: Action[] }): ReactNode {
  const closeSheet = useCloseSheet();
  return (
    <>
      <SheetHeader title={title} />
      <View>
        {actions.map(({ onPress, ...layoutProps }) => (
          <Touchable
            key={layoutProps.label}
            aria-label={layoutProps.label}
            onPress={() => {
              closeSheet();
              onPress();
            }}
          >
            <FormRowLayout {...layoutProps} />
          </Touchable>
        ))}
      </View>
    </>
  );
}
