import type { InboxGroup, InboxItem } from "@/services/api/generated/types.gen";
import { findUpload, type Upload } from "@/services/uploads/uploadQueue";

const INBOX_GROUPS: InboxGroup[] = ["yourTurn", "waiting", "results"];

export interface InboxEntry extends InboxItem {
  /** The user has answered every card, and the server has not received the answers yet. */
  isQueued: boolean;
}

export interface InboxSection {
  key: InboxGroup;
  data: InboxEntry[];
}

function applyQueuedAnswers(item: InboxItem, uploads: ReadonlyMap<string, Upload>): InboxEntry {
  const queuedSession = findUpload(uploads, "answers", item.id)?.session;
  if (item.group === "yourTurn" && queuedSession?.hasFinished)
    return { ...item, group: "waiting", hasFinished: true, canRemind: false, isQueued: true };
  return { ...item, isQueued: false };
}

/** Returns the non-empty groups, each in the order of `items`. */
export function groupInboxItems(
  items: InboxItem[],
  uploads: ReadonlyMap<string, Upload>,
): InboxSection[] {
  // A session that completes between two page requests is on both pages; the later copy is current.
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const entries = Array.from(itemsById.values(), (item) => applyQueuedAnswers(item, uploads));
  return INBOX_GROUPS.map((key) => ({
    key,
    data: entries.filter((entry) => entry.group === key),
  })).filter((section) => section.data.length > 0);
}
