import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, Touchable } from '@/components';
import { sizes } from '@/constants';

interface TextLinkProps {
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

export function TextLink({ label, disabled, onPress }: TextLinkProps): ReactElement {
  return (
    <Touchable role="link" disabled={disabled} style={styles.link} onPress={() => onPress()}>
      <Text variant="captionStrong" color="secondary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
