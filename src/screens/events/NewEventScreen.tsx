import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { buildEventTimes, getWallClockTimes } from '../../domain/events/eventTimes';
import { getDefaultDueTime } from '../../domain/tasks/schedule';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { createEvent } from '../../store/events/eventActions';
import { EventForm, type EventTextName } from './EventForm';
import type { EventValues } from './EventOptionsCard';

export function NewEventScreen({ route, navigation }: ScreenProps<'NewEvent'>): ReactNode {
  const { date, time = getDefaultDueTime(date, new Date()) } = route.params;
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { control, handleSubmit, formState, watch, setValues } = useForm<EventValues>({
    defaultValues: {
      ...buildEventTimes(date, time),
      title: '',
      location: '',
      notes: '',
      isBusy: true,
      reminderMin: null,
      projectId: null,
    },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(({ title, location, notes, ...fields }) => {
    createEvent(store, {
      ...fields,
      title: title.trim(),
      location: location?.trim() || null,
      notes: notes?.trim() || null,
    });
    allowLeaving();
    const { startDate } = getWallClockTimes(fields);
    if (startDate === date) {
      navigation.goBack();
    } else {
      navigation.popTo('Tabs', { screen: 'Calendar', params: { date: startDate } });
    }
  });

  const validateTitle = (title: string | null): true | string =>
    Boolean(title?.trim()) || t('events.titleRequired');

  const renderField = (name: EventTextName, props: TextFieldProps): ReactNode => (
    <Controller
      control={control}
      name={name}
      rules={name === 'title' ? { validate: validateTitle } : undefined}
      render={({ field }) => (
        <TextField
          {...props}
          ref={field.ref}
          autoFocus={name === 'title'}
          value={field.value ?? ''}
          onChangeText={field.onChange}
        />
      )}
    />
  );

  return (
    <Screen
      title={t('events.new')}
      leading="close"
      footer={<Button label={t('events.add')} isWide onPress={submitForm} />}
    >
      <ScreenScrollView>
        <EventForm
          values={watch()}
          isReadOnly={false}
          titleError={formState.errors.title?.message}
          onChange={fields => setValues(fields, { shouldDirty: true })}
          renderField={renderField}
        />
      </ScreenScrollView>
    </Screen>
  );
}
