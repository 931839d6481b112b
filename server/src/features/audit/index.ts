import type { EditorAction } from '@expat/contract/labels/editor-actions';
import type { Context } from '../../platform/context.ts';
import type { Sql } from '../../platform/db/connection.ts';

interface EditorActionEntry {
  editorId: string;
  action: EditorAction;
  /** The ID of a row of the type that `action` starts with. */
  targetId: string;
}

/** Call it in the action's own transaction. It stores IDs only, so the log keeps nothing of a deleted member. */
export async function logEditorAction(
  { clock }: Pick<Context, 'clock'>,
  tx: Sql,
  { editorId, action, targetId }: EditorActionEntry,
): Promise<void> {
  await tx`
    insert into editor_actions (editor_id, action, target_id, created_at)
    values (${editorId}, ${action}, ${targetId}, ${clock.now()})`;
}
