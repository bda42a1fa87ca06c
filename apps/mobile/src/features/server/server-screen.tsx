import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ServerConnection } from '../../api/server-connection';
import { getErrorMessage } from '../../i18n/error-message';
import { useDependencies } from '../../platform/app-dependencies';
import { AppText } from '../../ui/app-text';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { DiscardGuard } from '../../ui/discard-guard';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { EngineStatusList } from './engine-status-list';
import { SERVER_QUERY_KEY, useServerHealth } from './server-queries';

/** An HTTP header value allows visible ASCII only. */
const accessTokenSchema = z
  .string()
  .trim()
  .max(1000)
  .regex(/^[!-~]*$/);

export function ServerScreen(): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { serverConnectionStore: store, serverStatusService } = useDependencies();
  const savedHealth = useServerHealth();
  const { control, formState, handleSubmit, reset } = useForm<ServerConnection>({
    defaultValues: () => store.getConnection(),
    resolver: zodResolver(z.object({ serverUrl: store.serverUrlSchema, accessToken: accessTokenSchema })),
  });
  const address = useController({ control, name: 'serverUrl' });
  const token = useController({ control, name: 'accessToken' });

  const connectionTest = useMutation({
    async mutationFn(connection: ServerConnection) {
      const startTime = Date.now();
      // The health route is public, so the language route is what checks the token.
      const [health] = await Promise.all([
        serverStatusService.getHealth(connection),
        serverStatusService.getLanguages(connection),
      ]);
      return { health, duration: Date.now() - startTime };
    },
    meta: { hasInlineError: true },
  });
  const saveMutation = useMutation({
    mutationFn: (connection: ServerConnection) => store.saveConnection(connection),
    onSuccess(_result, connection) {
      reset(connection);
      showToast(t('common.saved'));
      void queryClient.resetQueries({ queryKey: [SERVER_QUERY_KEY] });
    },
  });

  const changeAddress = (serverUrl: string): void => {
    address.field.onChange(serverUrl);
    // The saved token belongs to the saved address and must not follow an edit to another server.
    if (!token.fieldState.isDirty) token.field.onChange('');
    connectionTest.reset();
  };
  const addressError = address.fieldState.error;
  const health = formState.isDirty || savedHealth.isError ? connectionTest.data?.health : savedHealth.data;

  return (
    <Screen
      title={t('server.title')}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('server.test')}
            isLoading={connectionTest.isPending}
            onPress={handleSubmit((connection) => connectionTest.mutate(connection))}
          />
          <Button
            label={t('common.save')}
            isDisabled={!formState.isDirty}
            onPress={handleSubmit((connection) => saveMutation.mutate(connection))}
          />
        </ButtonRow>
      }
    >
      <AppText variant="secondary" color="textSecondary">
        {t('server.intro')}
      </AppText>
      <TextField
        label={t('server.address')}
        value={address.field.value ?? ''}
        onChangeText={changeAddress}
        error={
          addressError && t(addressError.message === 'httpsRequired' ? 'server.httpsRequired' : 'server.invalidAddress')
        }
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        label={t('server.accessToken')}
        value={token.field.value ?? ''}
        onChangeText={token.field.onChange}
        hint={t('server.accessTokenHint')}
        error={token.fieldState.error && t('server.invalidToken')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
      />
      {!formState.isLoading && address.field.value !== store.defaultServerUrl && (
        <Button variant="plain" label={t('server.useDefault')} onPress={() => changeAddress(store.defaultServerUrl)} />
      )}
      {connectionTest.error && <Banner tone="danger" message={getErrorMessage(connectionTest.error)} />}
      {connectionTest.data && (
        <Banner icon={CircleCheck} message={t('server.connected', { duration: connectionTest.data.duration })} />
      )}
      {health && !connectionTest.error && <EngineStatusList engines={health.engines} />}
      <DiscardGuard hasUnsavedChanges={formState.isDirty} />
    </Screen>
  );
}
