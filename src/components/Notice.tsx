import { RADII, SPACING, type ColorName } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';

type NoticeTone = 'info' | 'success' | 'warning' | 'error';

const APPEARANCE_BY_TONE: Record<
  NoticeTone,
  { icon: IconName; color: ColorName; background: ColorName }
> = {
  info: { icon: 'information-circle-outline', color: 'primary', background: 'muted' },
  success: { icon: 'checkmark-circle-outline', color: 'keep', background: 'keepFill' },
  warning: { icon: 'warning-outline', color: 'unsure', background: 'unsureFill' },
  error: { icon: 'alert-circle-outline', color: 'danger', background: 'rehomeFill' },
};

export interface NoticeProps {
  tone?: NoticeTone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone = 'info', icon, title, message, action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const appearance = APPEARANCE_BY_TONE[tone];
  useAnnouncement(tone === 'info' ? null : [title, message].filter(Boolean).join('. '));
  return (
    <View style={[styles.notice, { backgroundColor: colors[appearance.background] }]}>
      <Icon name={icon ?? appearance.icon} color={appearance.color} />
      <View style={styles.content}>
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        <Text variant="small">{message}</Text>
        {action && <Button {...action} variant="text" isCompact style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md, padding: 14, borderRadius: RADII.button },
  content: { flex: 1, justifyContent: 'center', gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});
