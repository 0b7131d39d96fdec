/** Changes to the craving history. Unlike the actions in SOS, each rejects if it cannot be stored. */
import { generateId } from "@/db/generateId";
import { repositories } from "@/db/repositories";
import { createCravingEvent, editCravingEvent, type CravingInput } from "@/domain/cravingEvent";
import { RuleError } from "@/domain/errors";
import type { CravingEvent } from "@/types/model";
import type { AppContext } from "./appContext";
import { commitPatch, type WriteScope } from "./commit";
import { applyStoredEvent } from "./episodeStorage";

async function writeCraving(
  context: AppContext,
  buildEvent: (scope: WriteScope) => Promise<CravingEvent>
): Promise<CravingEvent> {
  let event!: CravingEvent;
  await commitPatch(context, async (scope) => {
    event = await buildEvent(scope);
    await repositories.cravingEvents.upsertRow(scope.transaction, event);
    return {};
  });
  applyStoredEvent(context, event.id, event);
  return event;
}

/** Records a craving that the user got through without SOS. */
export function addResistedCraving(context: AppContext): Promise<CravingEvent> {
  return writeCraving(context, async ({ transaction, now }) => ({
    ...createCravingEvent(await generateId(transaction), now),
    smoked: false,
  }));
}

export function editCraving(context: AppContext, id: string, input: CravingInput): Promise<CravingEvent> {
  return writeCraving(context, async ({ transaction, now }) => {
    const event = await repositories.cravingEvents.selectRow(transaction, id);
    if (!event) throw new RuleError("recordMissing", { id });
    return editCravingEvent(event, input, now);
  });
}

export async function deleteCraving(context: AppContext, id: string): Promise<void> {
  await commitPatch(context, async ({ transaction }) => {
    await repositories.cravingEvents.deleteRow(transaction, id);
    return {};
  });
  applyStoredEvent(context, id, null);
}

/** Reverses `deleteCraving`. */
export function restoreCraving(context: AppContext, event: CravingEvent): Promise<CravingEvent> {
  return writeCraving(context, async () => event);
}
