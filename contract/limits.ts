const MEGABYTE = 1024 * 1024;

export const limits = {
  codeDigits: 6,
  codeMinutes: 10,
  codeGuesses: 5,
  codesPerHour: 5,
  codesPerDay: 10,
  codesPerAddressPerHour: 3000,
  resendSeconds: 60,
  accessTokenMinutes: 60,
  dormantDays: 180,
  requestsPerMinute: 600,
  jsonBytes: MEGABYTE,
  uploadBytes: 10 * MEGABYTE,
  storedBytesPerUser: 500 * MEGABYTE,
  wrongGuessesPerHour: 10,
  schoolBatch: 5000,
  pageSize: 200,
  syncBatch: 100,
  nameLength: 80,
  searchLength: 100,
  /** In whole units of the account's currency. */
  smallestWithdrawal: 1000,
  largestWithdrawal: 10_000_000,
} as const;
