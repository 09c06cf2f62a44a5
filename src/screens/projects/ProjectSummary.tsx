import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../../server/src/domain/limits';
import type { Role } from '../../../server/src/domain/roles';
import type { Project } from '../../api/types';
import { AutosaveField } from '../../components/AutosaveField';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { Text } from '../../components/Text';
import { WRAPPING_LINE_PROPS } from '../../components/TextField';
import { ViewOnlyBadge } from '../../components/ViewOnlyBadge';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { updateProject } from '../../store/projects/projectActions';
import { GUTTERS } from '../../theme/tokens';
import { NextStepsSheet } from '../next-steps/NextStepsSheet';
import { useProjectPlanAction } from '../project-plan/useProjectPlanAction';
import { useProjectProgress } from './useProjectProgress';

/** The top of a project: its title, goal, progress and main actions. */
export function ProjectSummary({ project, role }: { project: Project; role: Role }): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const openSheet = useOpenSheet();
  const { doneCount, totalCount } = useProjectProgress(project.id);
  const planAction = useProjectPlanAction(project.id);
  const canEdit = role !== 'viewer';
  const unarchiveAction = {
    label: t('projects.unarchive'),
    onPress: () => updateProject(store, project.id, { status: 'active' }),
  };

  return (
    <View style={styles.summary}>
      {!canEdit && <ViewOnlyBadge />}
      <AutosaveField
        {...WRAPPING_LINE_PROPS}
        label={t('projects.name')}
        variant="pageTitle"
        maxLength={MAX_TITLE_LENGTH}
        readOnly={!canEdit}
        savedValue={project.title}
        onSave={title => updateProject(store, project.id, { title }, { isAutosave: true })}
      />
      {(canEdit || project.goal !== null) && (
        <AutosaveField
          multiline
          label={t('projects.goal')}
          placeholder={t('projects.goalPlaceholder')}
          variant="control"
          color="secondaryText"
          maxLength={MAX_TEXT_LENGTH}
          readOnly={!canEdit}
          savedValue={project.goal ?? ''}
          onSave={goal =>
            updateProject(store, project.id, { goal: goal || null }, { isAutosave: true })
          }
        />
      )}
      {totalCount > 0 && (
        <View style={styles.row}>
          <View style={styles.progress}>
            <ProgressBar label={t('projects.progress')} fraction={doneCount / totalCount} />
          </View>
          <Text variant="subtitle" color="mutedText">
            {t('common.partOfTotal', { part: doneCount, total: totalCount })}
          </Text>
        </View>
      )}
      {project.status === 'archived' && (
        <Notice
          hue="gray"
          icon="archive-outline"
          message={t('projects.archivedNotice')}
          action={role === 'owner' ? unarchiveAction : undefined}
        />
      )}
      {project.status === 'active' && canEdit && (
        <View style={styles.row}>
          {planAction && <Button {...planAction} variant="surface" size="small" isWide />}
          {doneCount < totalCount && (
            <Button
              icon="arrow-right-circle-outline"
              label={t('nextSteps.projectTitle')}
              variant="surface"
              size="small"
              isWide
              onPress={() => openSheet(<NextStepsSheet projectId={project.id} />)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: GUTTERS.list, paddingBottom: 12, gap: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10, marginTop: 2 },
  progress: { flex: 1 },
});
