import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { Text } from '../../components/Text';
import { pairingFormSchema } from '../../domain/forms/pairingForm';
import { useFormController } from '../../hooks/useFormController';
import { useSyncCommand } from '../../hooks/useSync';
import type { ScreenProps } from '../../navigation/routeTypes';

export function JoinSyncScreen({ navigation, route }: ScreenProps<'JoinSync'>) {
  const form = useForm({ resolver: zodResolver(pairingFormSchema), defaultValues: { code: '' } });
  const { closeForm, discardPrompt } = useFormController(form);
  const runCommand = useSyncCommand();
  const [typedToken, setTypedToken] = useState<string>();
  const unconfirmedToken = route.params?.scannedToken ?? typedToken;
  const submitCode = form.handleSubmit(({ token }) => setTypedToken(token));

  function closeConfirmation() {
    setTypedToken(undefined);
    navigation.setParams({ scannedToken: undefined });
  }

  async function joinSpace(token: string) {
    if (await runCommand((engine) => engine.joinSpace(token))) closeForm(() => navigation.popTo('Sync'));
  }

  return (
    <FormScreen title="Join" discardPrompt={discardPrompt} primaryAction={{ label: 'Join', onPress: submitCode }}>
      <Card isPadded>
        <Text>On the device that has your builds, open Settings, turn on Sync and tap Add a device.</Text>
        <Button
          variant="secondary"
          icon="scan-outline"
          label="Scan its code"
          onPress={() => navigation.navigate('PairingScan')}
        />
      </Card>
      <TextField
        control={form.control}
        name="code"
        label="Pairing code"
        hint="Or type or paste it here. Spaces and capitals don’t matter."
        multiline
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={() => submitCode()}
      />
      {unconfirmedToken !== undefined && (
        <ConfirmSheet
          title="Join your other device?"
          message="The builds on both devices are combined, and anyone with this code can see and change them. Use only a code from a device of your own."
          confirmLabel="Join and combine"
          onConfirm={() => joinSpace(unconfirmedToken)}
          onClose={closeConfirmation}
        />
      )}
    </FormScreen>
  );
}
