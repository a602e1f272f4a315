export class RecordNotFoundError extends Error {
  constructor(tableName: string, id: string) {
    super(`${tableName} has no row with id ${id}`);
    this.name = 'RecordNotFoundError';
  }
}

/** A failed SQL statement. Its message is SQLite's, which holds no bound parameter. */
export class DatabaseError extends Error {
  readonly isDiskFull: boolean;

  constructor(message: string) {
    super(message);
    this.name = 'DatabaseError';
    this.isDiskFull = message.includes('database or disk is full');
  }
}

type FileRejectionReason =
  | 'notZip'
  | 'foreignZip'
  | 'corruptBackup'
  | 'newerBackup'
  | 'invalidRow'
  | 'danglingReference'
  | 'backupTooLarge'
  | 'dataTooLarge'
  | 'notSpreadsheet'
  | 'emptySpreadsheet'
  | 'unclosedQuote'
  | 'spreadsheetTooLarge'
  | 'tooManyRows';

/** A backup or a spreadsheet that cannot be used. Each `reason` has its own Spanish message. */
export class FileRejectedError extends Error {
  constructor(
    readonly reason: FileRejectionReason,
    message: string,
    readonly rowNumber?: number,
  ) {
    super(message);
    this.name = 'FileRejectedError';
  }
}
