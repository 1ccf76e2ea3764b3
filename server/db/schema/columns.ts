import { bigint, customType, timestamp } from 'drizzle-orm/pg-core';

export const instant = () => timestamp({ withTimezone: true, precision: 3, mode: 'date' });

export const serialNumber = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
