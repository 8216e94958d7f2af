// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const EMAIL_MAX_LENGTH = 254;
export const PASSWORD_MIN_LENGTH = 8;
export const PASSWORD_MAX_BYTES = 72;
export const COMPANY_NAME_MAX_LENGTH = 200;
export const DESCRIPTION_MAX_LENGTH = 500;
export const KEYWORD_MIN_LENGTH = 2;
export const KEYWORD_MAX_LENGTH = 80;
export const KEYWORD_MAX_COUNT = 30;
export const CPV_CODE_MAX_COUNT = 50;
export const CPV_QUERY_MAX_LENGTH = 5000;
export const THRESHOLD_MAX_PLN = 100000000;
export const NOTE_MAX_LENGTH = 5000;
export const CHECKLIST_TEXT_MAX_LENGTH = 200;
export const CHECKLIST_MAX_COUNT = 60;
export const EDIT_BATCH_MAX_COUNT = 20;
