import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from '../../../server/src/domain/limits';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { selectUser, updateUser } from '../../store/account';
import { createBookingLink, updateBookingLink } from '../../store/booking/bookingActions';
import { selectBookingLink } from '../../store/booking/bookingSelectors';
import { useToday } from '../../utils/useNow';
import { AvailabilityCard } from './AvailabilityCard';
import { type BookingLinkForm, buildLinkForm, buildNewLinkForm } from './bookingLinkForm';
import { MinutesRow } from './MinutesRow';

export function BookingLinkEditorScreen({
  navigation,
  route,
}: ScreenProps<'BookingLinkEditor'>): ReactNode {
  const { linkId } = route.params;
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const today = useToday();
  const user = useSelector(selectUser);
  const link = useSelector(state => selectBookingLink(state, linkId));
  const { control, handleSubmit, formState } = useForm<BookingLinkForm>({
    mode: 'onChange',
    defaultValues: link ? buildLinkForm(user, link) : buildNewLinkForm(user, today),
  });
  const { isDirty, dirtyFields } = formState;
  const allowLeaving = useDiscardGuard(isDirty);

  const submitForm = handleSubmit(({ ownerName, ...values }) => {
    const settings = { ...values, title: values.title.trim() };
    allowLeaving();
    if (dirtyFields.ownerName) {
      updateUser(store, { name: ownerName.trim() });
    }
    if (linkId === undefined) {
      navigation.replace('BookingLink', { linkId: createBookingLink(store, settings) });
      return;
    }
    // Sending unchanged fields would override another device's edits to them.
    const changedEntries = Object.entries(settings).filter(([name]) => name in dirtyFields);
    updateBookingLink(store, linkId, Object.fromEntries(changedEntries));
    navigation.goBack();
  });

  return (
    <Screen
      title={t(linkId ? 'booking.edit' : 'booking.new')}
      leading="close"
      footer={
        <Button label={t(linkId ? 'common.save' : 'booking.create')} isWide onPress={submitForm} />
      }
    >
      <ScreenScrollView>
        <FormField
          control={control}
          name="title"
          rules={{ validate: (_, { title }) => title.trim() !== '' || t('booking.titleRequired') }}
          label={t('booking.linkTitle')}
          placeholder={t('booking.titlePlaceholder')}
          maxLength={MAX_TITLE_LENGTH}
          returnKeyType="done"
        />
        {user.name.trim() === '' && (
          <FormField
            control={control}
            name="ownerName"
            rules={{
              validate: (_, { ownerName }) =>
                ownerName.trim() !== '' || t('booking.ownerNameRequired'),
            }}
            label={t('booking.ownerName')}
            placeholder={t('booking.ownerNamePlaceholder')}
            maxLength={MAX_NAME_LENGTH}
            autoComplete="name"
            autoCapitalize="words"
            returnKeyType="done"
          />
        )}
        <AvailabilityCard control={control} />
        <RowCard>
          <MinutesRow control={control} name="minNoticeMin" description={t('booking.noticeHint')} />
          <MinutesRow control={control} name="bufferMin" description={t('booking.bufferHint')} />
        </RowCard>
      </ScreenScrollView>
    </Screen>
  );
}
