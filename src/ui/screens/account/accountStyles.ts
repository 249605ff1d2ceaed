import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const accountStyles = StyleSheet.create({
  content: { padding: spacing.xl, gap: spacing.lg },
  link: { alignItems: 'center' },
});
