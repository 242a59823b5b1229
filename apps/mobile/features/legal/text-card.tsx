import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, IconContainer, Text, type IconName } from '@/components';
import { spacing } from '@/constants';

interface TextCardProps {
  icon: IconName;
  title: string;
  body: string;
}

export function TextCard({ icon, title, body }: TextCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconContainer icon={icon} />
        <Text role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text selectable variant="bodySmall" color="secondary">
        {body}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flexShrink: 1 },
});
