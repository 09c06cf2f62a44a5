import { useEffect, useMemo, useState } from 'react';
import { MAX_TEXT_LENGTH } from '../../../server/src/domain/limits';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import {
  type DraftFields,
  type DraftType,
  FIELD_NAMES_BY_TYPE,
  splitTitle,
} from '../../domain/capture/drafts';
import { parseCaptureText } from '../../domain/capture/parseCaptureText';
import { type Phrase, type PhraseKind, removePhrases } from '../../domain/capture/phrases';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useFormatters } from '../../i18n/LocaleProvider';
import { type LocalValue, selectLocalValue, setLocalValue } from '../../store/localValues';
import { selectWritableProjects } from '../../store/projects/projectSelectors';
import { useNow } from '../../utils/useNow';

export type CaptureDefaults = Partial<Pick<DraftFields, 'dueDate' | 'projectId'>>;

interface CaptureForm {
  text: string;
  /** The recognized phrases that apply to the draft's type. */
  phrases: Phrase[];
  draft: DraftFields;
  setText: (text: string) => void;
  appendText: (text: string) => void;
  setType: (type: DraftType) => void;
  changeFields: (changes: Partial<DraftFields>) => void;
  /** Returns the words of a recognized field to the title. */
  ignorePhrases: (kind: PhraseKind) => void;
}

/** Kept on the device, so that dismissing the sheet loses nothing. */
const CAPTURE_TEXT: LocalValue<string> = { key: 'captureText', defaultValue: '' };
/** What the user picked for CAPTURE_TEXT. */
const PICKED_FIELDS: LocalValue<Partial<DraftFields> | null> = {
  key: 'capturePickedFields',
  defaultValue: null,
};
const IGNORED_PHRASES: LocalValue<string[]> = { key: 'captureIgnoredPhrases', defaultValue: [] };

/** Combines typed phrases and picked values into a draft. For each field, the later of the two wins. */
export function useCaptureForm(defaults: CaptureDefaults): CaptureForm {
  const { store } = useWorkspace();
  const { locale, country } = useFormatters();
  const now = useNow();
  const [text, setText] = useLocalValue(CAPTURE_TEXT);
  const [pickedFields, setPickedFields] = useTextState(PICKED_FIELDS, text);
  const picked = { ...defaults, ...pickedFields };
  const type = picked.type ?? 'task';
  const projects = useSelector(state =>
    selectWritableProjects(state).filter(
      ({ ownerId }) => type !== 'event' || ownerId === state.userId,
    ),
  );
  const [ignoredPhrases, setIgnoredPhrases] = useTextState(IGNORED_PHRASES, text);
  const defaultDate = picked.dueDate;
  const parsed = useMemo(
    () => parseCaptureText(text, { locale, country, now, projects, defaultDate, ignoredPhrases }),
    [text, locale, country, now, projects, defaultDate, ignoredPhrases],
  );
  const phrases = parsed.phrases.filter(({ kind }) => FIELD_NAMES_BY_TYPE[type].includes(kind));
  const fields = {
    dueDate: parsed.dueDate ?? picked.dueDate ?? null,
    dueTime: parsed.dueTime ?? picked.dueTime ?? null,
    repeatRule: parsed.repeatRule ?? picked.repeatRule ?? null,
    estimateMin: parsed.estimateMin ?? picked.estimateMin ?? null,
    projectId: parsed.projectId ?? picked.projectId ?? null,
    priority: parsed.priority ?? picked.priority ?? 0,
  };

  return {
    text,
    phrases,
    draft: {
      type,
      ...splitTitle(removePhrases(text, phrases) || text.trim()),
      ...fields,
    },
    setText,
    appendText: addition => {
      const currentText = selectLocalValue(store.getState(), CAPTURE_TEXT);
      setText(`${currentText.trimEnd()} ${addition}`.trim().slice(0, MAX_TEXT_LENGTH));
    },
    setType: newType => setPickedFields({ ...pickedFields, type: newType }),
    changeFields: changes => {
      // The phrases become picked values, or they would override this change.
      if (phrases.length > 0) {
        setText(removePhrases(text, phrases));
      }
      setPickedFields({ type, ...fields, ...changes });
    },
    ignorePhrases: kind => {
      const phraseTexts = phrases
        .filter(phrase => phrase.kind === kind)
        .map(({ start, end }) => text.slice(start, end));
      setIgnoredPhrases([...ignoredPhrases, ...phraseTexts]);
    },
  };
}

/** State that is stored with the unsaved `text`, and is reset when the sheet opens without text. */
function useTextState<Value>(
  localValue: LocalValue<Value>,
  text: string,
): [Value, (value: Value) => void] {
  const { store } = useWorkspace();
  const [value, setValue] = useState(() =>
    text === '' ? localValue.defaultValue : selectLocalValue(store.getState(), localValue),
  );
  useEffect(() => setLocalValue(store, localValue, value), [store, localValue, value]);
  return [value, setValue];
}
