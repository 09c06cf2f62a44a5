import { type PropsWithChildren, type ReactNode, useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { OpenSheetContext } from './sheetContexts';
import { SheetFrame } from './SheetFrame';

interface OpenedSheet {
  id: number;
  content: ReactNode;
  onClosed: () => void;
}

/** Stacks bottom sheets above `children`. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [sheets, setSheets] = useState<OpenedSheet[]>([]);
  const lastId = useRef(0);

  const openSheet = useCallback(
    (content: ReactNode) =>
      new Promise<void>(resolve => {
        Keyboard.dismiss();
        const id = ++lastId.current;
        const onClosed = (): void => {
          setSheets(current => current.filter(sheet => sheet.id !== id));
          resolve();
        };
        setSheets(current => [...current, { id, content, onClosed }]);
      }),
    [],
  );

  return (
    <OpenSheetContext value={openSheet}>
      <View aria-hidden={sheets.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheets.map((sheet, index) => (
        <SheetFrame key={sheet.id} isCovered={index < sheets.length - 1} onClosed={sheet.onClosed}>
          {sheet.content}
        </SheetFrame>
      ))}
    </OpenSheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
