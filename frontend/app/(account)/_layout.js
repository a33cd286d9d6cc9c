import { Stack } from 'expo-router';
import { WorkspaceProvider } from '../../context/WorkspaceContext';
import { useSession } from '../../context/SessionContext';
import { useGarageUpkeep } from '../../hooks/useGarageUpkeep';
import { useLiveMessages } from '../../hooks/useLiveMessages';
import { useMessageAlerts } from '../../hooks/useMessageAlerts';
import { useSync } from '../../hooks/useSync';

export const unstable_settings = { anchor: '(tabs)' };

function SignedIn() {
  useSync();
  useLiveMessages();
  useMessageAlerts();
  useGarageUpkeep();
  return <Stack screenOptions={{ headerShown: false }} />;
}

export default function AccountLayout() {
  const accountId = useSession()?.accountId;
  if (!accountId) return null;
  return (
    <WorkspaceProvider key={accountId} accountId={accountId}>
      <SignedIn />
    </WorkspaceProvider>
  );
}
