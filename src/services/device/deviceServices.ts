export interface ClipboardService {
  readText(): Promise<string>;
  writeText(text: string): void;
}

export interface ShareService {
  /** Opens the share sheet. Resolves also when the user dismisses it. */
  shareText(content: { title: string; text: string }): Promise<void>;
}

export interface HapticsService {
  vibrate(severity: 'warning' | 'error'): void;
}

export interface NetworkStatus {
  isOnline(): Promise<boolean>;
}

export interface KeepAwakeService {
  activate(): void;
  deactivate(): void;
}

export interface SplashService {
  hide(): Promise<void>;
}

export interface SystemLinks {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface AppLifecycle {
  /** Calls `listener` on each return to the foreground. Returns the unsubscribe function. */
  subscribeToForeground(listener: () => void): () => void;
  /** Calls `listener` each time the app enters the background. Returns the unsubscribe function. */
  subscribeToBackground(listener: () => void): () => void;
}

export interface DeviceServices {
  clipboard: ClipboardService;
  share: ShareService;
  haptics: HapticsService;
  network: NetworkStatus;
  keepAwake: KeepAwakeService;
  splash: SplashService;
  links: SystemLinks;
  lifecycle: AppLifecycle;
}
