import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/screen/Screen';
import { ScreenList } from '../../../components/screen/ScreenList';
import { useSelector } from '../../../context/WorkspaceProvider';
import { selectNote } from '../../../store/notes/noteSelectors';
import { NoteCard } from '../../notes/NoteCard';
import type { ViewerProps } from './viewerProps';

export function NoteViewer({ item, header, overview, sourceAction }: ViewerProps): ReactNode {
  const note = useSelector(state => selectNote(state, item.noteId));
  return (
    <Screen {...header} footer={<Button {...sourceAction} isWide />}>
      <ScreenList
        items={[
          { key: 'overview', element: overview },
          { key: 'note', element: note && <NoteCard note={note} isProjectList={false} /> },
        ]}
      />
    </Screen>
  );
}
