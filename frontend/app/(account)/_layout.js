import { Stack } from 'expo-router';
import { WorkspaceProvider } from '../../context/WorkspaceContext';
import { useSession } from '../../context/SessionContext';
import { useGarageUpkeep } from '../../hooks/useGarageUpkeep';
import { useLiveMessages } from '../../hooks/useLiveMessages';
import { useMessageAlerts } from '../../hooks/useMessageAlerts';
import { useSync } from '../../hooks/useSync';

export const unstable_settings = { anchor: '(tabs)' };

/** The work that belongs to no screen. It stands beside them, so that it never redraws them. */
function Upkeep() {
  useSync();
  useLiveMessages();
  useMessageAlerts();
  useGarageUpkeep();
  return null;
}

export default function AccountLayout() {
  const accountId = useSession()?.accountId;
  if (!accountId) return null;
  return (
    <WorkspaceProvider key={accountId} accountId={accountId}>
      <Stack screenOptions={{ headerShown: false }} />
      <Upkeep />
    </WorkspaceProvider>
  );
}
