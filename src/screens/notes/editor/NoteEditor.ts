import type { TextInputInstance } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { findExceededLimit, type NoteLimit } from '../../../../server/src/domain/note-content';
import type { NoteBlock } from '../../../api/types';
import {
  appendTextBlock,
  type BlockEdit,
  type Caret,
  changeBlockText,
  deleteBackward,
  insertImages,
  moveCaretToEnd,
  removeBlock,
  toggleBlockChecked,
  toggleBlockType,
} from '../../../domain/notes/blockEdits';
import { buildTextBlock, type NoteContent, type TextBlockType } from '../../../domain/notes/blocks';
import { addUndoStep, getUndoCaret, type UndoStep } from '../../../domain/notes/undoHistory';
import type { NoteDraft } from '../../../store/notes/NoteDraft';

interface FocusState {
  /** The block that has the caret, or had it last. The toolbar acts on it. */
  activeBlockId?: string;
  /** Waits here until the block's input has rendered and applied it. */
  requestedCaret?: Caret;
}

interface Split {
  blockId: string;
  blocksBefore: NoteBlock[];
  blocksAfter: NoteBlock[];
}

type UndoOrigin = Pick<UndoStep, 'blockId' | 'inputKey'>;

/** Turns input events into edits of a draft, and moves the caret between the blocks' inputs. */
export class NoteEditor {
  readonly focusState = createStore<FocusState>(() => ({}));
  /** Only mounted blocks have an entry. */
  readonly inputsByBlockId = new Map<string, TextInputInstance | null>();
  /** A split whose input still has the focus. */
  private pendingSplit?: Split;

  constructor(
    readonly draft: NoteDraft,
    private readonly onLimitExceeded: (limit: NoteLimit) => void,
  ) {}

  /** Pass undefined when the title takes the focus. */
  setActiveBlock(blockId: string | undefined): void {
    this.pendingSplit = undefined;
    this.focusState.setState({ activeBlockId: blockId });
  }

  changeTitle(title: string): void {
    this.commitContent({ title: title.replace(/[\r\n]+/g, ' ') }, { inputKey: 'title' });
  }

  changeText(blockId: string, text: string): void {
    // A key that is pressed before the focus has moved makes the old input report its unsplit text
    // again. Splitting the earlier blocks anew avoids duplicating the text after the line break.
    const split = this.pendingSplit;
    const isSplitRepeated =
      split?.blockId === blockId && split.blocksAfter === this.blocks && text.includes('\n');
    const blocks = isSplitRepeated ? split.blocksBefore : this.blocks;
    const block = blocks.find(({ id }) => id === blockId);
    if (!block || block.text === text) {
      return;
    }
    const edit = changeBlockText(blocks, block, text);
    const movesFocus = edit.caret !== undefined && edit.caret.blockId !== blockId;
    this.pendingSplit = movesFocus
      ? { blockId, blocksBefore: blocks, blocksAfter: edit.blocks }
      : undefined;
    this.applyEdit(edit, { blockId, inputKey: edit.caret ? undefined : `block:${blockId}` });
  }

  deleteBackward(blockId: string): void {
    this.editBlock(blockId, deleteBackward, { blockId });
  }

  toggleChecked(blockId: string): void {
    this.editBlock(blockId, toggleBlockChecked);
  }

  removeBlock(blockId: string): void {
    this.editBlock(blockId, removeBlock);
  }

  /** Converts the active block. Without one, it starts a block of `type` at the end. */
  applyBlockType(type: TextBlockType): void {
    const { blocks, activeBlock } = this;
    this.applyEdit(
      activeBlock ? toggleBlockType(blocks, activeBlock, type) : appendTextBlock(blocks, type),
      { blockId: activeBlock?.id },
    );
  }

  insertImages(imageIds: string[]): void {
    const { blocks, activeBlock } = this;
    this.applyEdit(insertImages(blocks, imageIds, activeBlock), { blockId: activeBlock?.id });
  }

  focusStart(): void {
    const [firstBlock] = this.blocks;
    const block = firstBlock && firstBlock.type !== 'image' ? firstBlock : buildTextBlock();
    this.applyEdit({
      blocks: block === firstBlock ? this.blocks : [block, ...this.blocks],
      caret: { blockId: block.id, offset: 0 },
    });
  }

  focusEnd(): void {
    this.applyEdit(moveCaretToEnd(this.blocks));
  }

  undoEdit(): void {
    const { undoSteps, ...content } = this.draft.state.getState();
    const step = undoSteps.at(-1);
    if (step) {
      this.moveCaret(getUndoCaret(step, content));
      this.draft.changeContent(step.content, undoSteps.slice(0, -1));
    }
  }

  private get blocks(): NoteBlock[] {
    return this.draft.state.getState().blocks;
  }

  private get activeBlock(): NoteBlock | undefined {
    const { activeBlockId } = this.focusState.getState();
    return this.blocks.find(block => block.id === activeBlockId);
  }

  private editBlock(
    blockId: string,
    buildEdit: (blocks: NoteBlock[], block: NoteBlock) => BlockEdit,
    origin?: UndoOrigin,
  ): void {
    const block = this.blocks.find(({ id }) => id === blockId);
    if (block) {
      this.applyEdit(buildEdit(this.blocks, block), origin);
    }
  }

  private applyEdit({ blocks, caret }: BlockEdit, origin: UndoOrigin = {}): void {
    const exceededLimit = findExceededLimit(blocks);
    if (exceededLimit) {
      this.onLimitExceeded(exceededLimit);
      return;
    }
    this.moveCaret(caret);
    if (blocks !== this.blocks) {
      this.commitContent({ blocks }, origin);
    }
  }

  private commitContent(changes: Partial<NoteContent>, origin: UndoOrigin): void {
    const { undoSteps, ...content } = this.draft.state.getState();
    this.draft.changeContent(
      changes,
      addUndoStep(undoSteps, { ...origin, content, editedAtMs: Date.now() }),
    );
  }

  private moveCaret(caret: Caret | undefined): void {
    if (caret) {
      // The keyboard closes if the focused input unmounts, so the focus leaves it before the render.
      this.inputsByBlockId.get(caret.blockId)?.focus();
      this.focusState.setState({ activeBlockId: caret.blockId, requestedCaret: caret });
    }
  }
}
