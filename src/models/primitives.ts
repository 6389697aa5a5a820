import { z } from "zod";

export const MAX_LABEL_LENGTH = 60;

export const labelSchema = z.string().max(MAX_LABEL_LENGTH);

/** HH:mm on a 24-hour clock. */
export const timeOfDaySchema = z.iso.time({ precision: -1 });

/** YYYY-MM-DD */
export const localDateSchema = z.iso.date();

export const epochMsSchema = z.number();

/** 0 is Sunday. */
export const weekdaysSchema = z.array(z.int().min(0).max(6));

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
