export interface SystemSettings {
  getRegionCode(): string | null;
  openAppSettings(): Promise<void>;
  /** Null where the system has no such page: iOS, and Android before version 12. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
