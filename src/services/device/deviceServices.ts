interface ClipboardService {
  readText(): Promise<string>;
  writeText(text: string): void;
}

interface ShareService {
  /** Opens the share sheet. Resolves also when the user dismisses it. */
  shareText(content: { title: string; text: string }): Promise<void>;
}

interface HapticsService {
  vibrate(severity: 'warning' | 'error'): void;
}

interface NetworkStatus {
  isOnline(): Promise<boolean>;
}

export interface KeepAwakeService {
  activate(): void;
  deactivate(): void;
}

interface SplashService {
  hide(): Promise<void>;
}

interface SystemLinks {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

interface AppLifecycle {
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
