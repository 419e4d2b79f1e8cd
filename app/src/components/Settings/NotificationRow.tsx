import { Platform, Switch } from 'react-native';

import { useSetting } from '../../hooks/useSetting';
import { useThemeColors } from '../../hooks/useThemeColors';
import { ListRow, type IconName } from '../Common';

interface NotificationRowProps {
  setting: 'notifyOnMatch' | 'notifyOnMessage';
  icon: IconName;
  label: string;
}

export default function NotificationRow({ setting, icon, label }: NotificationRowProps) {
  const colors = useThemeColors();
  const [isEnabled, setIsEnabled] = useSetting(setting);

  return (
    <ListRow icon={icon} label={label}>
      <Switch
        aria-label={label}
        value={isEnabled}
        onValueChange={setIsEnabled}
        trackColor={{ true: colors.accent, false: colors.inactive }}
        thumbColor={colors.white}
        {...Platform.select({ web: { activeThumbColor: colors.white, style: { height: 24 } } })}
      />
    </ListRow>
  );
}
