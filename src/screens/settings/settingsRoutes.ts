export type SettingsPageName =
  'operator' | 'guidelines' | 'aircraft' | 'alerts' | 'units' | 'subscription' | 'about';

export type SettingsParamList = {
  SettingsHome: undefined;
  SettingsPage: { pageName: SettingsPageName };
};

export interface SettingsPageProps {
  /** Absent where the page is the detail pane of a tablet. */
  onBack?: () => void;
}
