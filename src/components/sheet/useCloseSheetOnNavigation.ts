import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCloseSheet } from './sheetContexts';

/** Closes the enclosing sheet when a screen opens, such as the tiers after a refused AI request. */
export function useCloseSheetOnNavigation(): void {
  const navigation = useNavigation();
  const closeSheet = useCloseSheet();
  useEffect(() => navigation.addListener('state', closeSheet), [navigation, closeSheet]);
}
