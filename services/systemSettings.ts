export interface SystemSettings {
  /** Opens the app's page in the system's settings. */
  open(): Promise<void>;
}
