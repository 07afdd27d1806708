import type { ReactElement } from 'react';

import { ChoiceCard } from '../../components/ChoiceCard';
import type { Segment } from '../../components/SegmentedControl';
import type { Settings } from '../../services/settings/settings';
import { updateSettings } from '../../services/settings/settingsSlice';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';

interface SettingChoiceProps<Name extends keyof Settings> {
  settingName: Name;
  title: string;
  hint?: string;
  segments: Segment<Settings[Name]>[];
}

/** A choice that is saved as soon as it is made. */
export function SettingChoice<Name extends keyof Settings>({
  settingName,
  ...cardProps
}: SettingChoiceProps<Name>): ReactElement {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.settings[settingName]);
  return (
    <ChoiceCard<Settings[Name]>
      {...cardProps}
      hasTwoColumns={cardProps.segments.length === 2}
      value={value}
      onChange={(nextValue) => dispatch(updateSettings({ [settingName]: nextValue }))}
    />
  );
}
