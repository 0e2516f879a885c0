export const QUESTIONS_PER_SESSION = 10;
/** A draw avoids the questions of this many previous sessions of the same quiz. */
export const RECENT_SESSION_COUNT = 3;

export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_NOTE_LENGTH = 280;
export const MAX_COACH_MESSAGE_LENGTH = 1000;
export const EARLIEST_START_DATE = "1900-01-01";

export const CUSTOM_QUIZ_LIMITS = {
  minQuestionCount: 3,
  maxQuestionCount: 20,
  maxQuestionLength: 140,
  maxTitleLength: 60,
  maxLabelLength: 24,
};
