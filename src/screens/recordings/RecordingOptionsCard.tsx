import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, RowCard } from '../../components/Card';
import { FormRow } from '../../components/FormRow';
import { OptionSheet } from '../../components/sheet/OptionSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { SwitchRow } from '../../components/SwitchRow';
import { useSelector } from '../../context/WorkspaceProvider';
import type { RecordingOptions } from '../../domain/recordings';
import { LANGUAGE_OPTIONS } from '../../i18n/locales';
import { selectProject } from '../../store/projects/projectSelectors';
import { selectCanTranscribe } from '../../store/recordings/recordingSelectors';
import { usePickProject } from './usePickProject';

interface RecordingOptionsCardProps {
  options: RecordingOptions;
  onChange: (changes: Partial<RecordingOptions>) => void;
}

export function RecordingOptionsCard({ options, onChange }: RecordingOptionsCardProps): ReactNode {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const canTranscribe = useSelector(selectCanTranscribe);
  const project = useSelector(state => selectProject(state, options.projectId));
  const pickProject = usePickProject(options.projectId, projectId => onChange({ projectId }));

  const languages = [...LANGUAGE_OPTIONS, { value: null, label: t('recordings.detectLanguage') }];
  const pickLanguage = (): Promise<void> =>
    openSheet(
      <OptionSheet
        title={t('recordings.language')}
        options={languages}
        value={options.language}
        onSelect={language => onChange({ language })}
      />,
    );

  return (
    <>
      <RowCard>
        <FormRow
          icon="folder-outline"
          label={t('tasks.project')}
          value={project ? project.title || t('common.untitled') : t('events.noProject')}
          onPress={pickProject}
        />
        {canTranscribe && (
          <FormRow
            icon="translate"
            label={t('recordings.language')}
            value={languages.find(({ value }) => value === options.language)?.label}
            onPress={pickLanguage}
          />
        )}
        {canTranscribe && (
          <SwitchRow
            icon="waveform"
            label={t('recordings.keepAudio')}
            isOn={options.keepAudio}
            onChange={keepAudio => onChange({ keepAudio })}
          />
        )}
      </RowCard>
      {canTranscribe && !options.keepAudio && <Caption>{t('recordings.keepAudioOff')}</Caption>}
    </>
  );
}
