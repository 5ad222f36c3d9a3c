export const EXPORT_FILE_NAME = "treatpouch-export.json";
export const EXPORT_MIME_TYPE = "application/json";
