import Ionicons from '@expo/vector-icons/Ionicons';
import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow, RowGroup, Sheet, Text, Touchable, useTheme } from '@/components';
import { radii, sizes, spacing } from '@/constants';
import { Emitter } from '@/lib/emitter';
import { useLanguage } from '@/lib/i18n';
import type {
  IdentityButtonProps,
  IdentityCredential,
  IdentityProvider,
} from '@/services/identity-provider';
import { testLogins } from '../test-logins';

// The native buttons bring their own texts, so the app's translations do not contain these.
const labels = {
  apple: { de: 'Mit Apple fortfahren', en: 'Continue with Apple' },
  google: { de: 'Mit Google fortfahren', en: 'Continue with Google' },
};

/** Offers the test logins in place of the provider's dialog, with tokens for the dev server. */
export class FakeIdentityProvider implements IdentityProvider {
  private resolveEmail: ((email: string | null) => void) | null = null;
  private readonly changes = new Emitter();

  constructor(readonly id: IdentityProvider['id']) {}

  readonly subscribe = this.changes.subscribe;

  readonly isDialogOpen = (): boolean => this.resolveEmail !== null;

  readonly Button = (props: IdentityButtonProps): ReactElement => (
    <>
      <FakeIdentityButton {...props} id={this.id} />
      <FakeAccountDialog provider={this} />
    </>
  );

  async requestCredential(): Promise<IdentityCredential | null> {
    const email = await new Promise<string | null>((resolve) => {
      this.resolveEmail = resolve;
      this.changes.emit();
    });
    return email ? { identityToken: `fake:${email}`, authorizationCode: 'fake', name: null } : null;
  }

  /** Chooses the account with `email`, or cancels with null. */
  closeDialog(email: string | null): void {
    this.resolveEmail?.(email);
    this.resolveEmail = null;
    this.changes.emit();
  }
}

function FakeIdentityButton({
  id,
  onPress,
}: IdentityButtonProps & Pick<IdentityProvider, 'id'>): ReactElement {
  const { colors } = useTheme();
  const label = labels[id][useLanguage()];
  const backgroundColor = id === 'apple' ? colors.text : colors.secondaryButton;
  const color = id === 'apple' ? colors.background : colors.text;

  return (
    <Touchable aria-label={label} style={[styles.button, { backgroundColor }]} onPress={onPress}>
      <Ionicons name={`logo-${id}`} size={20} color={color} />
      <Text variant="button" style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

function FakeAccountDialog({ provider }: { provider: FakeIdentityProvider }): ReactElement {
  const isOpen = useSyncExternalStore(provider.subscribe, provider.isDialogOpen);

  return (
    <Sheet visible={isOpen} title="Test logins" onClose={() => provider.closeDialog(null)}>
      <RowGroup>
        {testLogins.map(({ email, description, icon }) => (
          <ListRow
            key={email}
            icon={icon}
            title={description}
            subtitle={email}
            onPress={() => provider.closeDialog(email)}
          />
        ))}
        <ListRow
          icon="add"
          title="New account"
          onPress={() => provider.closeDialog(`user-${Date.now()}@salbei.example`)}
        />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
  },
});
