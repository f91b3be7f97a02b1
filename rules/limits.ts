export const MAX_NAME_LENGTH = 40;
export const MAX_PLATE_LENGTH = 15;
export const MAX_NOTE_LENGTH = 200;
export const MAX_ODOMETER = 2_000_000;

export const MIN_CONTRACT_MONTHS = 1;
export const MAX_CONTRACT_MONTHS = 120;
export const PRICE_DECIMALS = 4;
export const MAX_PRICE = 100_000;

export const MAX_PHOTO_PIXELS = 1024;
export const MAX_VEHICLES = 100;

/** Android writes a row of any size, but cannot read one back past about 1 MiB. */
export const MAX_DOCUMENT_BYTES = 900_000;
export const MAX_CSV_BYTES = 5_000_000;
export const MAX_BACKUP_BYTES = 150_000_000;
