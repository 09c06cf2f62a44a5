import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../../server/src/domain/limits';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { createProject } from '../../store/projects/projectActions';
import { selectNextProjectColor } from '../../store/projects/projectSelectors';
import { ColorPicker } from './ColorPicker';

export function NewProjectScreen({ navigation }: ScreenProps<'NewProject'>): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { title: '', goal: '', color: selectNextProjectColor(store.getState()) },
  });
  const { field: colorField } = useController({ control, name: 'color' });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(({ title, goal, color }) => {
    const projectId = createProject(store, {
      title: title.trim(),
      goal: goal.trim() || null,
      color,
    });
    allowLeaving();
    navigation.replace('Project', { projectId });
  });

  return (
    <Screen
      title={t('projects.new')}
      leading="close"
      footer={<Button label={t('projects.create')} isWide onPress={submitForm} />}
    >
      <ScreenScrollView>
        <FormField
          control={control}
          name="title"
          rules={{ validate: title => title.trim() !== '' || t('projects.nameRequired') }}
          label={t('projects.name')}
          placeholder={t('projects.namePlaceholder')}
          maxLength={MAX_TITLE_LENGTH}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
        <FormField
          control={control}
          name="goal"
          label={t('projects.goal')}
          placeholder={t('projects.goalPlaceholder')}
          maxLength={MAX_TEXT_LENGTH}
          multiline
        />
        <ColorPicker value={colorField.value} onChange={colorField.onChange} />
      </ScreenScrollView>
    </Screen>
  );
}
