import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { useAnnouncement } from './useAnnouncement';

interface ErrorTextProps {
  readonly message: string;
  /** For the error of a whole form; a field's error has no icon. */
  readonly hasIcon?: boolean;
}

export function ErrorText({ message, hasIcon = false }: ErrorTextProps): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.container}>
      {hasIcon && <Icon icon={CircleAlert} color="criticalText" size={18} />}
      <AppText variant="detail" color="criticalText" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
