import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants';

import { Text } from '../base/text';

interface PageIntroProps {
  /** A label above the title, such as "Step 2 of 3". With one, the title is a size smaller. */
  overline?: string;
  title: string;
  message?: string;
}

/** The large title and explanation that open a form, as in sign-in and onboarding. */
export function PageIntro({ overline, title, message }: PageIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      {overline ? (
        <Text variant="label" color="muted">
          {overline}
        </Text>
      ) : null}
      <Text role="heading" variant={overline ? 'stepTitle' : 'pageTitle'}>
        {title}
      </Text>
      {message ? <Text color="secondary">{message}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, paddingVertical: spacing.sm },
});
