/** Limits that the app explains and the server enforces. The anti-spam ones are server settings. */
export const PLATE_MIN_LENGTH = 2;
export const PLATE_MAX_LENGTH = 10;
export const NICKNAME_MIN_CHARACTERS = 2;
export const NICKNAME_MAX_CHARACTERS = 20;
export const MESSAGE_MAX_CHARACTERS = 300;
export const MESSAGE_MAX_BYTES = 4096;
export const REPORT_NOTE_MAX_CHARACTERS = 1000;
export const DETAIL_MAX_CHARACTERS = 60;
export const JSON_MAX_BYTES = 64 * 1024;
export const PAGE_DEFAULT_ITEMS = 30;
export const PAGE_MAX_ITEMS = 100;
export const VEHICLES_PER_ACCOUNT = 100;
export const DOCUMENTS_PER_VEHICLE = 500;
export const DOCUMENT_MAX_BYTES = 15 * 1024 * 1024;
export const PENDING_HOURS = 720;
