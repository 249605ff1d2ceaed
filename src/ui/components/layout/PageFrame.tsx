import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../theme';
import { PageBody, type PageBodyProps } from './PageBody';
import { PageHeader, type PageHeaderProps } from './PageHeader';

type PageFrameProps = PageBodyProps & Partial<PageHeaderProps>;

/** The root of a stack screen. Without `title` it has no header and only clears the status bar. */
export function PageFrame({ title, subtitle, onBack, actions, ...bodyProps }: PageFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      {title === undefined ? (
        <View style={{ height: insets.top }} />
      ) : (
        <PageHeader title={title} subtitle={subtitle} onBack={onBack} actions={actions} />
      )}
      <PageBody {...bodyProps} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.background },
});
