import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { OptionList } from '../../components/OptionList';
import { useCloseSheet, useOpenSheet } from '../../components/sheet/sheetContexts';
import { Text } from '../../components/Text';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { LANGUAGE_OPTIONS } from '../../i18n/locales';
import { selectUser, updateUser } from '../../store/account';

/** Offers the language choice once per account, after its first sign-in. */
export function useLanguagePrompt(): void {
  const { store } = useWorkspace();
  const openSheet = useOpenSheet();
  useEffect(() => {
    if (!selectUser(store.getState()).isOnboarded) {
      openSheet(<LanguageSheet />).then(() => updateUser(store, { isOnboarded: true }));
    }
  }, [store, openSheet]);
}

function LanguageSheet(): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const closeSheet = useCloseSheet();
  const user = useSelector(selectUser);
  return (
    <>
      <IconTile icon="translate" hue="blue" />
      <Text role="heading" variant="heading">
        {t('signIn.languageTitle')}
      </Text>
      <OptionList
        options={LANGUAGE_OPTIONS}
        value={user.locale}
        onSelect={locale => updateUser(store, { locale })}
      />
      <Text variant="subtitle" color="mutedText">
        {t('signIn.languageMessage')}
      </Text>
      <Button label={t('common.continue')} onPress={closeSheet} />
    </>
  );
}
