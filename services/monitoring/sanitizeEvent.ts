import type { ErrorEvent, Exception, StackFrame } from "@sentry/react-native";

const EVENT_FIELDS = [
  "event_id",
  "timestamp",
  "platform",
  "level",
  "release",
  "dist",
  "environment",
  "sdk",
  "debug_meta",
] as const;
const FRAME_FIELDS = ["filename", "function", "lineno", "colno", "in_app", "platform"] as const;
const REQUEST_TAGS = ["api.method", "api.route", "api.status", "api.error_code"] as const;

export type RequestTags = Record<(typeof REQUEST_TAGS)[number], string>;

function pickFields<Source extends object, Key extends keyof Source>(
  source: Source,
  keys: readonly Key[],
): Pick<Source, Key> {
  const entries = keys.filter((key) => key in source).map((key) => [key, source[key]]);
  return Object.fromEntries(entries);
}

/** `error.stack` begins with the message, so the SDK can parse a later line of it as a frame. */
function isFrameFromMessage(frame: StackFrame, message: string): boolean {
  const laterLines = message.split("\n").slice(1).join("\n");
  const baseName = frame.filename?.split("/").pop();
  return [frame.function, baseName].some((name) => name && laterLines.includes(name));
}

// The message is omitted, because engines and libraries quote the offending value in it.
function sanitizeException({ type, value = "", mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && pickFields(mechanism, ["type", "handled"]),
    stacktrace: stacktrace && {
      frames: stacktrace.frames
        ?.filter((frame) => !isFrameFromMessage(frame, value))
        .map((frame) => pickFields(frame, FRAME_FIELDS)),
    },
  };
}

/** Copies the allowlisted fields of `event`. None of them can hold text that a user entered. */
export function sanitizeEvent(event: ErrorEvent): ErrorEvent {
  const { app = {}, device = {}, os = {} } = event.contexts ?? {};
  const commonFields = {
    ...pickFields(event, EVENT_FIELDS),
    type: undefined,
    contexts: {
      app: pickFields(app, ["app_version", "app_build", "in_foreground"]),
      device: pickFields(device, ["manufacturer", "model"]),
      os: pickFields(os, ["name", "version"]),
    },
  };
  if (event.exception) {
    const values = event.exception.values?.map(sanitizeException);
    return { ...commonFields, exception: { values } };
  }

  const tags = pickFields(event.tags ?? {}, REQUEST_TAGS);
  const message = Object.values(tags).join(" ");
  return { ...commonFields, tags, message, fingerprint: [message] };
}
