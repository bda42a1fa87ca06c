export interface SystemSettings {
  openAppSettings(): Promise<void>;
}
